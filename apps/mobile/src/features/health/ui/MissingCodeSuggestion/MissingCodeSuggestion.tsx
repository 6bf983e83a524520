import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { getControlIcon } from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 25;

export function MissingCodeSuggestion({ accessories }: { accessories: Accessory[] }): ReactElement {
  const { t } = useTranslation();
  const { roomsById, controlsByAccessoryId } = useHomeIndex();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <RowGroup
      title={t('health.suggestions')}
      footer={t('health.missingCodes', { count: accessories.length })}
    >
      {accessories.slice(0, rowCount).map(({ id: accessoryId, name, roomId, isBridge }) => {
        const [control] = controlsByAccessoryId.get(accessoryId) ?? [];
        const plainIcon = isBridge ? 'router-wireless' : 'cube-outline';
        return (
          <ListRow
            key={accessoryId}
            title={name.trim()}
            subtitle={roomsById.get(roomId)?.name}
            icon={control ? getControlIcon(control) : plainIcon}
            accessibilityLabel={t('health.saveCodeFor', { name: name.trim() })}
            onPress={() =>
              router.push({ pathname: '/vault/new', params: { accessoryId } }, { withAnchor: true })
            }
          />
        );
      })}
      {accessories.length > rowCount && (
        <ListRow
          title={t('health.showMore')}
          icon="chevron-down"
          hasChevron={false}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </RowGroup>
  );
}
