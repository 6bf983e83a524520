import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import type { Accessory } from '@/domain/home/types';
import {
  formatControlKind,
  formatControlName,
  formatEditError,
  getControlIcon,
} from '@/features/controls';
import { useStores } from '@/store/contexts';
import type { EditResult } from '@/store/home/createHomeEditStore';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { TextPromptSheet } from '@/ui/TextPromptSheet';

interface NameRowsProps {
  accessory: Accessory;
  isEditable: boolean;
}

interface RenameRequest {
  name: string;
  saveName: (input: string) => Promise<EditResult>;
}

export function NameRows({ accessory, isEditable }: NameRowsProps): ReactElement {
  const { t } = useTranslation();
  const { homeEdits } = useStores();
  const [request, setRequest] = useState<RenameRequest | null>(null);
  const controls = useHomeIndex().controlsByAccessoryId.get(accessory.id) ?? [];
  const onlyControl = controls.length === 1 ? controls[0] : undefined;
  const accessoryName = accessory.name.trim();

  function requestControlRename({ name, serviceId }: Control): void {
    setRequest({ name, saveName: (input) => homeEdits.renameControl(serviceId, input) });
  }

  function requestAccessoryRename(): void {
    if (onlyControl) return requestControlRename(onlyControl);
    setRequest({
      name: accessoryName,
      saveName: (input) => homeEdits.renameObject('accessory', accessory.id, input),
    });
  }

  async function submitName(input: string): Promise<string | null> {
    const result = await request?.saveName(input);
    return result && !result.isSaved ? formatEditError(result.reason, t) : null;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={accessoryName}
          subtitle={t(controls.length > 1 ? 'accessory.editing.accessoryName' : 'common.name')}
          icon={isEditable ? 'pencil-outline' : 'tag-outline'}
          onPress={isEditable ? requestAccessoryRename : undefined}
        />
      </RowGroup>
      {controls.length > 1 && (
        <RowGroup title={t('accessory.editing.controlNames')}>
          {controls.map((control) => (
            <ListRow
              key={control.serviceId}
              title={formatControlName(control, t)}
              subtitle={formatControlKind(control, t)}
              icon={getControlIcon(control)}
              onPress={isEditable ? () => requestControlRename(control) : undefined}
            />
          ))}
        </RowGroup>
      )}
      <TextPromptSheet
        isOpen={request !== null}
        title={t('accessory.editing.renameTitle', { name: request?.name ?? '' })}
        subtitle={t('accessory.editing.renameSubtitle')}
        label={t('common.name')}
        initialValue={request?.name}
        onSubmit={submitName}
        onClose={() => setRequest(null)}
      />
    </>
  );
}
