import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccessoryIds } from '@/domain/home/HomeIndex';
import { hasBlockedUnsupportedAction, type ActionSet } from '@/domain/scene/sceneActions';
import { useStores } from '@/store/contexts';
import { useGateDecision, useHomeIndex, useRecordValue } from '@/store/hooks';
import { NoticeBanner } from '@/ui/NoticeBanner';

interface ProNoticeProps {
  actionSet: ActionSet;
  message: string;
}

/** Renders only if the free tier would answer `actionSet` with the paywall. */
export function ProNotice({ actionSet, message }: ProNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const entitlement = useRecordValue(useStores().entitlement.record);
  const decision = useGateDecision(getAccessoryIds(useHomeIndex(), actionSet.actions));
  if (decision !== 'blocked' && !hasBlockedUnsupportedAction(actionSet, entitlement)) return null;

  return (
    <NoticeBanner
      icon="lock-outline"
      message={message}
      action={{ label: t('scenes.upgrade'), onPress: () => router.push('/paywall') }}
    />
  );
}
