import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { HouseMark } from '@/ui/HouseMark';

import { useFreeAccessory } from '../../lib/useFreeAccessory';
import { styles } from './PaywallIntroduction.styles';

const MIN_MARK_SIZE = 72;
const MAX_MARK_SIZE = 180;
/** The approximate height of the paywall without the mark, which is omitted if it cannot fit. */
const CONTENT_HEIGHT = 690;

export function PaywallIntroduction({ isSubscriber }: { isSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const freeAccessory = useFreeAccessory();
  const markSize = Math.min(MAX_MARK_SIZE, useWindowDimensions().height - CONTENT_HEIGHT);
  const hasRoomForMark = markSize >= MIN_MARK_SIZE;
  const freePlanMessage = freeAccessory
    ? t('billing.paywall.messageWithAccessory', { name: freeAccessory.name })
    : t('billing.paywall.message');

  return (
    <View style={styles.introduction}>
      {hasRoomForMark && <HouseMark size={markSize} />}
      <AppText role="heading" variant={hasRoomForMark ? 'title' : 'heading'} align="center">
        {t(isSubscriber ? 'billing.paywall.subscriberTitle' : 'billing.paywall.title')}
      </AppText>
      <AppText tone="secondary" align="center" style={styles.message}>
        {isSubscriber ? t('billing.paywall.subscriberMessage') : freePlanMessage}
      </AppText>
    </View>
  );
}
