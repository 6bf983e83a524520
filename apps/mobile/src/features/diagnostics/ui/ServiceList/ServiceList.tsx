import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useLiveValues } from '@/store/hooks';
import { spacing } from '@/theme';
import { ListScreen } from '@/ui/Screen';

import { useAccessoryInspection } from '../../lib/useAccessoryInspection';
import { AccessoryOverview } from '../AccessoryOverview';
import { ServiceSection } from '../ServiceSection';

/** A service has up to several dozen rows, and the overview fills most of the first screen. */
const INITIAL_SERVICE_COUNT = 4;

export function ServiceList({ accessory }: { accessory: Accessory }): ReactElement {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const isResponding = useLiveValues((values) => values.isResponding(accessory.id));
  const { data, isFetching, refetch } = useAccessoryInspection(accessory);
  // When nothing answers, one notice says so instead of a warning on every row.
  const failedIds = isResponding && data ? data : [];

  async function refreshValues(): Promise<void> {
    const failedCount = (await refetch()).data?.length ?? 0;
    announce(
      failedCount === 0
        ? t('diagnostics.refreshed')
        : t('diagnostics.readFailures', { count: failedCount }),
    );
  }

  return (
    <ListScreen
      title={t('diagnostics.title')}
      data={accessory.services}
      itemGap={spacing.xl}
      initialNumToRender={INITIAL_SERVICE_COUNT}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <AccessoryOverview
          accessory={accessory}
          isResponding={isResponding}
          failedReadCount={failedIds.length}
          isRefreshing={isFetching}
          onRefresh={() => void refreshValues()}
        />
      }
      renderItem={({ item }) => <ServiceSection service={item} failedIds={failedIds} />}
    />
  );
}
