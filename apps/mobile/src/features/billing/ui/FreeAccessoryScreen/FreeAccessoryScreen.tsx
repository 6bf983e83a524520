import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDaysUntilFreeChange } from '@/domain/entitlement/entitlement';
import { foldText } from '@/domain/name/names';
import { getControlIcon, getControlTone } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { RowGroupItem } from '@/ui/RowGroup';
import { ListScreen, ScrollScreen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import {
  listFreeAccessoryOptions,
  type FreeAccessoryOption,
} from '../../lib/listFreeAccessoryOptions';
import { useFreeAccessory } from '../../lib/useFreeAccessory';
import { FreeAccessoryNotice } from '../FreeAccessoryNotice';
import { FreeAccessorySheet, type FreeAccessoryRequest } from '../FreeAccessorySheet';
import { styles } from './FreeAccessoryScreen.styles';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

export function FreeAccessoryScreen(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useRecordValue(useStores().entitlement.record);
  const freeAccessoryId = useFreeAccessory()?.accessoryId;
  const options = listFreeAccessoryOptions(useHomeIndex());
  const [query, setQuery] = useState('');
  const [request, setRequest] = useState<FreeAccessoryRequest | null>(null);
  const title = t('billing.freeAccessory.title');

  if (entitlement.tier === 'pro' || options.length === 0) {
    const reason = entitlement.tier === 'pro' ? 'pro' : 'empty';
    return (
      <ScrollScreen title={title}>
        <EmptyState
          title={t(`billing.freeAccessory.${reason}Title`)}
          message={t(`billing.freeAccessory.${reason}Message`)}
        />
      </ScrollScreen>
    );
  }

  function requestChange({ accessoryId, name }: FreeAccessoryOption): void {
    if (accessoryId === freeAccessoryId) return;
    const remainingDayCount = getDaysUntilFreeChange(entitlement, new Date());
    setRequest({ accessoryId, name, remainingDayCount });
  }

  const foldedQuery = foldText(query.trim());
  const matches = options.filter(({ name, location }) =>
    foldText(`${name} ${location}`).includes(foldedQuery),
  );

  return (
    <>
      <ListScreen
        title={title}
        toolbar={
          options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
            <SearchField
              label={t('billing.freeAccessory.search')}
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        data={matches}
        keyExtractor={({ accessoryId }) => accessoryId}
        itemGap={0}
        ListHeaderComponent={<FreeAccessoryNotice />}
        ListHeaderComponentStyle={styles.notice}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('billing.freeAccessory.noMatchTitle')}
            message={t('billing.freeAccessory.noMatchMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              role="radio"
              title={item.name}
              subtitle={item.location}
              icon={getControlIcon(item.mainControl)}
              iconTone={getControlTone(item.mainControl)}
              isSelected={item.accessoryId === freeAccessoryId}
              onPress={() => requestChange(item)}
            />
          </RowGroupItem>
        )}
      />
      <FreeAccessorySheet request={request} onClose={() => setRequest(null)} />
    </>
  );
}
