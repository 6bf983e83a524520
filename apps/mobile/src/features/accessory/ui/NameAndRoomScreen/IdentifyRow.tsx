import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { ListRow } from '@/ui/ListRow';
import { useToast } from '@/ui/Toast';

export function IdentifyRow({ accessory }: { accessory: Accessory }): ReactElement {
  const { t } = useTranslation();
  const { homeEdits } = useStores();
  const showToast = useToast();
  const [isIdentifying, setIsIdentifying] = useState(false);

  async function identifyAccessory(): Promise<void> {
    setIsIdentifying(true);
    const result = await homeEdits.identifyAccessory(accessory.id);
    setIsIdentifying(false);
    showToast(
      result.isSaved
        ? {
            message: t('accessory.editing.identified', { name: accessory.name.trim() }),
            tone: 'success',
          }
        : { message: formatEditError(result.reason, t), tone: 'danger' },
    );
  }

  return (
    <ListRow
      title={t('accessory.editing.identify')}
      subtitle={t(
        isIdentifying ? 'accessory.editing.identifying' : 'accessory.editing.identifySubtitle',
      )}
      icon="crosshairs-gps"
      hasChevron={false}
      isDisabled={isIdentifying}
      onPress={() => void identifyAccessory()}
    />
  );
}
