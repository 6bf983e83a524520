import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '@/domain/name/names';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';

import { getAccessoryBadge } from '../../lib/presentation';

/** A sheet does not virtualize its content. */
const MAX_OPTION_COUNT = 40;

interface AccessoryOptionsProps {
  selectedId: string | null;
  onSelect: (accessoryId: string | null) => void;
}

export function AccessoryOptions({ selectedId, onSelect }: AccessoryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const selectedHome = useSelectedHome();
  const [query, setQuery] = useState('');

  const otherHomes = index.homes.filter((home) => home !== selectedHome);
  const options = [...(selectedHome ? [selectedHome] : []), ...otherHomes]
    .flatMap((home) =>
      home.accessories.map((accessory) => {
        const roomName = index.roomsById.get(accessory.roomId)?.name ?? '';
        const location = home === selectedHome ? roomName : `${roomName} · ${home.name}`;
        return { accessory, location };
      }),
    )
    .filter(({ accessory, location }) =>
      foldText(`${accessory.name} ${location}`).includes(foldText(query.trim())),
    );
  const hiddenCount = options.length - MAX_OPTION_COUNT;

  return (
    <>
      <SearchField
        label={t('vault.form.searchAccessories')}
        value={query}
        onChangeText={setQuery}
      />
      <RowGroup
        footer={
          hiddenCount > 0 ? t('vault.form.moreAccessories', { count: hiddenCount }) : undefined
        }
      >
        <ListRow
          role="radio"
          icon="link-variant-off"
          title={t('vault.form.noAccessory')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {options.slice(0, MAX_OPTION_COUNT).map(({ accessory, location }) => (
          <ListRow
            key={accessory.id}
            role="radio"
            {...getAccessoryBadge(index, accessory)}
            title={accessory.name}
            subtitle={location}
            isSelected={accessory.id === selectedId}
            onPress={() => onSelect(accessory.id)}
          />
        ))}
      </RowGroup>
      {options.length === 0 && (
        <AppText tone="secondary" align="center">
          {t('vault.form.noAccessoryMatch')}
        </AppText>
      )}
    </>
  );
}
