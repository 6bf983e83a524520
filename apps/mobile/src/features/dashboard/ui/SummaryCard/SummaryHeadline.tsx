import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLights } from '@/domain/control/lightWrites';
import type { Home } from '@/domain/home/types';
import { summarizeDoors } from '@/domain/summary/doors';
import { getLitLights } from '@/domain/summary/lights';
import { useAttentionCount } from '@/features/health';
import { useHomeIndex, useLiveValues } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Touchable } from '@/ui/Touchable';

import { formatHomeSummary } from '../../lib/formatHomeSummary';
import { styles } from './SummaryCard.styles';

/** A component of its own, so that a toggle renders only this text. */
function SummarySentence({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const controls = useHomeIndex().controlsByHomeId.get(home.id) ?? [];
  const lights = getLights(controls);
  const locks = controls.filter(({ kind }) => kind === 'lock');
  const garageDoors = controls.filter(({ kind }) => kind === 'garageDoor');
  const litLightCount = useLiveValues((values) => getLitLights(lights, values).length);
  const doorSummary = useLiveValues((values) => summarizeDoors(locks, garageDoors, values));
  const summary = {
    accessoryCount: home.accessories.length,
    lightCount: lights.length,
    litLightCount,
    lockCount: locks.length,
    ...doorSummary,
  };

  return <AppText variant="heading">{formatHomeSummary(summary, t)}</AppText>;
}

export function SummaryHeadline({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const attentionCount = useAttentionCount();

  return (
    <Touchable onPress={() => router.push('/health')} style={styles.headline}>
      <SummarySentence home={home} />
      {attentionCount > 0 ? (
        <AppText variant="caption" tone="secondary">
          {`${t('dashboard.summary.attention', { count: attentionCount })} · `}
          <AppText variant="captionStrong" tone="accent">
            {t('dashboard.summary.review')}
          </AppText>
        </AppText>
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('dashboard.summary.noAttention')}
        </AppText>
      )}
    </Touchable>
  );
}
