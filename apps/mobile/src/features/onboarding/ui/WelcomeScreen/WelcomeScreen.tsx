import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useStores } from '@/store/contexts';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { HouseMark } from '@/ui/HouseMark';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { StandaloneScreen } from '@/ui/StandaloneScreen';

import { styles } from './WelcomeScreen.styles';

const MIN_MARK_SIZE = 88;
const MAX_MARK_SIZE = 240;
/** The approximate height of everything but the mark. */
const TEXT_HEIGHT = 580;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { home } = useStores();
  const { height } = useWindowDimensions();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAccess(): Promise<void> {
    setIsRequesting(true);
    await home.requestAccess();
    setIsRequesting(false);
  }

  return (
    <StandaloneScreen
      footer={
        <Button
          label={t('onboarding.welcome.continue')}
          isBusy={isRequesting}
          onPress={() => void requestAccess()}
        />
      }
    >
      <View style={styles.introduction}>
        <HouseMark size={Math.max(MIN_MARK_SIZE, Math.min(MAX_MARK_SIZE, height - TEXT_HEIGHT))} />
        <AppText role="heading" variant="title" align="center">
          {t('onboarding.welcome.title')}
        </AppText>
        <AppText tone="secondary" align="center">
          {t('onboarding.welcome.message')}
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="access-point-network"
          iconTone="cool"
          title={t('onboarding.welcome.localTitle')}
          subtitle={t('onboarding.welcome.localMessage')}
        />
        <ListRow
          icon="account-off-outline"
          iconTone="accent"
          title={t('onboarding.welcome.accountTitle')}
          subtitle={t('onboarding.welcome.accountMessage')}
        />
        <ListRow
          icon="shield-check-outline"
          iconTone="success"
          title={t('onboarding.welcome.trackingTitle')}
          subtitle={t('onboarding.welcome.trackingMessage')}
        />
      </RowGroup>
      <AppText variant="caption" tone="secondary" align="center">
        {t('onboarding.welcome.permissionHint')}
      </AppText>
    </StandaloneScreen>
  );
}
