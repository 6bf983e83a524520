import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Accessory } from '@/domain/home/types';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';
import { useToast } from '@/ui/Toast';

import { formatReport } from '../../lib/formatReport';
import { AccessoryFacts } from './AccessoryFacts';
import { useAccessoryOverviewStyles } from './AccessoryOverview.styles';

interface AccessoryOverviewProps {
  accessory: Accessory;
  isResponding: boolean;
  failedReadCount: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function AccessoryOverview({
  accessory,
  isResponding,
  failedReadCount,
  isRefreshing,
  onRefresh,
}: AccessoryOverviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAccessoryOverviewStyles();
  const router = useRouter();
  const showToast = useToast();
  const index = useHomeIndex();
  const { values } = useStores();

  async function copyReport(): Promise<void> {
    const report = formatReport(index, accessory, values.live, t);
    const isCopied = await setStringAsync(report).catch(() => false);
    showToast(
      isCopied
        ? { message: t('diagnostics.copied'), tone: 'success' }
        : { message: t('diagnostics.copyFailed'), tone: 'danger' },
    );
  }

  return (
    <View style={styles.root}>
      {!isResponding && (
        <NoticeBanner
          tone="warning"
          title={t('controls.noResponse')}
          message={t('diagnostics.noResponseHint')}
        />
      )}
      {failedReadCount > 0 && (
        <NoticeBanner
          tone="warning"
          message={t('diagnostics.readFailures', { count: failedReadCount })}
        />
      )}
      <AccessoryFacts accessory={accessory} isResponding={isResponding} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('diagnostics.refresh')}
          isBusy={isRefreshing}
          onPress={onRefresh}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('diagnostics.copy')}
          onPress={() => void copyReport()}
          style={styles.action}
        />
      </View>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('accessory.nameAndRoom')}
          onPress={() =>
            router.push({
              pathname: '/name-and-room/[accessoryId]',
              params: { accessoryId: accessory.id },
            })
          }
        />
      </RowGroup>
    </View>
  );
}
