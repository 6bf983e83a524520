import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseScannedCode } from '@/domain/setupCode/parseSetupCode';
import type { ParsedSetupCode } from '@/domain/setupCode/types';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useHaptics } from '@/hooks/useHaptics';
import { useDependencies } from '@/store/contexts';
import { useIsVaultObscured } from '@/store/vault/hooks';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { ScrollScreen } from '@/ui/Screen';

import { styles } from './ScannerScreen.styles';
import { Viewfinder } from './Viewfinder';

interface ScannerScreenProps {
  accessoryName?: string;
  ignoredPayload?: string | null;
  onScan: (code: ParsedSetupCode) => void;
  onPermissionDenied: () => void;
  onTypeInstead: () => void;
}

export function ScannerScreen({
  accessoryName,
  ignoredPayload,
  onScan,
  onPermissionDenied,
  onTypeInstead,
}: ScannerScreenProps): ReactElement {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const { playSuccess } = useHaptics();
  const { qrScanner } = useDependencies();
  const isFocused = useIsFocused();
  const isObscured = useIsVaultObscured();
  const [isGranted, setIsGranted] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const reportDenial = useEffectEvent(onPermissionDenied);

  useEffect(() => {
    qrScanner.requestPermission().then(
      (permission) => (permission === 'granted' ? setIsGranted(true) : reportDenial()),
      () => reportDenial(),
    );
  }, [qrScanner]);

  useEffect(() => {
    if (refusal) announce(refusal);
  }, [refusal, announce]);

  function handleScan(text: string): void {
    const parsed = parseScannedCode(text);
    if (!parsed.isValid) {
      setRefusal(t(`vault.codeErrors.${parsed.reason}`));
    } else if (parsed.qrPayload === ignoredPayload) {
      setRefusal(t('vault.scanner.justSaved'));
    } else {
      playSuccess();
      onScan(parsed);
    }
  }

  return (
    <ScrollScreen
      title={t('vault.scanner.title')}
      footer={
        <Button
          variant="secondary"
          icon="dialpad"
          label={t('vault.scanner.typeInstead')}
          onPress={onTypeInstead}
        />
      }
    >
      <View style={styles.camera}>
        {isGranted && isFocused && !isObscured && <qrScanner.View onScan={handleScan} />}
        <Viewfinder />
      </View>
      <View style={styles.message}>
        {refusal ? (
          <NoticeBanner tone="warning" message={refusal} />
        ) : (
          <AppText tone="secondary" align="center">
            {accessoryName
              ? t('vault.scanner.hintForAccessory', { name: accessoryName })
              : t('vault.scanner.hint')}
          </AppText>
        )}
      </View>
    </ScrollScreen>
  );
}
