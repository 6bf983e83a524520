import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createReference } from '@/domain/reference/references';
import type { Reference } from '@/domain/reference/referenceSchemas';
import { getLinkedAccessory } from '@/domain/setupCode/setupCodes';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { getAccessoryBadge } from '../../lib/presentation';

import { AccessoryOptions } from './AccessoryOptions';

interface AccessoryLinkFieldProps {
  value: Reference<'accessory'> | null;
  onChange: (value: Reference<'accessory'> | null) => void;
}

export function AccessoryLinkField({ value, onChange }: AccessoryLinkFieldProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const [isOpen, setIsOpen] = useState(false);
  const accessory = getLinkedAccessory(index, { accessory: value });

  function selectAccessory(accessoryId: string | null): void {
    setIsOpen(false);
    onChange(accessoryId === null ? null : createReference(index, 'accessory', accessoryId));
  }

  return (
    <>
      <ListRow
        variant="card"
        {...(accessory ? getAccessoryBadge(index, accessory) : { icon: 'link-variant' })}
        title={value?.accessoryName ?? t('vault.detail.linkAccessory')}
        subtitle={
          value
            ? t(accessory ? 'vault.detail.linkedAccessory' : 'vault.detail.missingAccessory', {
                room: value.roomName,
              })
            : t('vault.form.optional')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('vault.form.accessory')}>
        <AccessoryOptions selectedId={value?.id ?? null} onSelect={selectAccessory} />
      </Sheet>
    </>
  );
}
