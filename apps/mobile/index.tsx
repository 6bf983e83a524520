import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/AppDependencies';
import { createDeviceAppLifecycle } from '@/platform/appLifecycle/createDeviceAppLifecycle';
import { createDeviceBackupFileTransfer } from '@/platform/backupFileTransfer/createDeviceBackupFileTransfer';
import { loadStoreKitBilling } from '@/platform/billing/loadStoreKitBilling';
import { createDeviceCompanionPublisher } from '@/platform/companionPublisher/createDeviceCompanionPublisher';
import { createDeviceAuthenticator } from '@/platform/deviceAuthenticator/createDeviceAuthenticator';
import { loadHomeKitGateway } from '@/platform/homeGateway/loadHomeKitGateway';
import { createDeviceQrScanner } from '@/platform/qrScanner/createDeviceQrScanner';
import { createDeviceSecretProtector } from '@/platform/secretProtector/createDeviceSecretProtector';
import { createDeviceSecureStorage } from '@/platform/secureStorage/createDeviceSecureStorage';
import { DeviceTimePicker } from '@/platform/timePicker/DeviceTimePicker';

const dependencies: AppDependencies = {
  appLifecycle: createDeviceAppLifecycle(),
  backupFileTransfer: createDeviceBackupFileTransfer(),
  billing: loadStoreKitBilling(),
  companionPublisher: createDeviceCompanionPublisher(),
  deviceAuthenticator: createDeviceAuthenticator(),
  generateId: randomUUID,
  homeGateway: loadHomeKitGateway(),
  keyValueStorage: AsyncStorage,
  qrScanner: createDeviceQrScanner(),
  secretProtector: createDeviceSecretProtector(),
  secureStorage: createDeviceSecureStorage(),
  systemSettingsLauncher: { openSettings: () => Linking.openSettings() },
  TimePicker: DeviceTimePicker,
};

function DeviceApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

registerRootComponent(DeviceApp);
