import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchEntry, searchEntries } from '@/domain/search/searchEntries';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { useAccessoryIdsWithCode } from '@/store/vault/hooks';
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
  const idsWithCode = useAccessoryIdsWithCode();
  const [query, setQuery] = useState('');

  const otherHomes = index.homes.filter((home) => home !== selectedHome);
  const entries = [...(selectedHome ? [selectedHome] : []), ...otherHomes].flatMap((home) =>
    home.accessories.map((accessory) => {
      const roomName = index.roomsById.get(accessory.roomId)?.name ?? '';
      const hasCode = accessory.id !== selectedId && idsWithCode?.has(accessory.id) === true;
      const subtitle = [
        roomName,
        home !== selectedHome && home.name,
        hasCode && t('vault.form.hasCode'),
      ]
        .filter(Boolean)
        .join(' · ');
      const option = { accessory, hasCode, subtitle };
      return createSearchEntry(option, accessory.name, [roomName, home.name]);
    }),
  );
  // The accessories that still need a code come first.
  const options = searchEntries(entries, query).sort(
    (first, second) => Number(first.hasCode) - Number(second.hasCode),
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
        {options.slice(0, MAX_OPTION_COUNT).map(({ accessory, subtitle }) => (
          <ListRow
            key={accessory.id}
            role="radio"
            {...getAccessoryBadge(index, accessory)}
            title={accessory.name}
            subtitle={subtitle}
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
