import { useEffect, useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { launchDevApp, type DevApp } from '../../session/launchDevApp';
import { DevPanel } from '../DevPanel';
import { styles } from './DevRoot.styles';

export function DevRoot(): ReactElement | null {
  const [devApp, setDevApp] = useState<DevApp | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    launchDevApp().then(setDevApp, (error: unknown) => {
      console.error(error);
      setErrorMessage(String(error));
    });
  }, []);

  if (errorMessage !== null) {
    return (
      <Text role="alert" testID="dev-launch-error" style={styles.error}>
        The dev entry failed to start. {errorMessage}
      </Text>
    );
  }
  if (devApp === null) return null;
  return (
    <>
      <View testID="dev-root" style={styles.root}>
        <devApp.App dependencies={devApp.fakes} />
      </View>
      <DevPanel devApp={devApp} />
    </>
  );
}
