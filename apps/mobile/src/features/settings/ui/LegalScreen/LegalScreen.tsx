import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { ScrollScreen } from '@/ui/Screen';

import { styles } from './LegalScreen.styles';

const BADGES = {
  privacy: { icon: 'shield-check-outline', tone: 'success' },
  terms: { icon: 'file-document-outline', tone: 'cool' },
} as const;

export function LegalScreen({ document }: { document: 'privacy' | 'terms' }): ReactElement {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(
    `settings.${document}.sections`,
    { returnObjects: true },
  );

  return (
    <ScrollScreen title={t(`settings.${document}.title`)}>
      <Card style={styles.summary}>
        <IconBadge {...BADGES[document]} />
        <AppText style={styles.summaryText}>{t(`settings.${document}.summary`)}</AppText>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText tone="secondary" selectable>
            {body}
          </AppText>
        </View>
      ))}
    </ScrollScreen>
  );
}
