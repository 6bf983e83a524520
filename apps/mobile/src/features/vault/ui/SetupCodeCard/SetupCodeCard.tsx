import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatManualCode } from '@/domain/setupCode/formatManualCode';
import type { SetupCode } from '@/domain/setupCode/setupCodes';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { formatCodeOrigin } from '../../lib/presentation';
import { HiddenWhileInactive } from '../HiddenWhileInactive';

import { QR_COLORS, QR_SIZE, styles } from './SetupCodeCard.styles';

export function SetupCodeCard({ code }: { code: SetupCode }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <HiddenWhileInactive style={styles.content}>
        <View
          accessible
          role="img"
          aria-label={t('vault.detail.qrLabel', { label: code.label })}
          style={styles.quietZone}
        >
          <QRCode value={code.qrPayload ?? code.manualCode} size={QR_SIZE} {...QR_COLORS} />
        </View>
        <View style={styles.text}>
          <AppText variant="title" align="center" isTabular style={styles.digits}>
            {formatManualCode(code.manualCode)}
          </AppText>
          <AppText variant="caption" tone="secondary" align="center">
            {formatCodeOrigin(code, t)}
          </AppText>
        </View>
      </HiddenWhileInactive>
    </Card>
  );
}
