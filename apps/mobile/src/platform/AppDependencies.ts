import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { BackupFileTransfer } from './backupFileTransfer/BackupFileTransfer';
import type { Billing } from './billing/Billing';
import type { CompanionPublisher } from './companionPublisher/CompanionPublisher';
import type { DeviceAuthenticator } from './deviceAuthenticator/DeviceAuthenticator';
import type { HomeGateway } from './homeGateway/HomeGateway';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { QrScanner } from './qrScanner/QrScanner';
import type { SecretProtector } from './secretProtector/SecretProtector';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { SystemSettingsLauncher } from './systemSettingsLauncher/SystemSettingsLauncher';
import type { TimePicker } from './timePicker/TimePicker';

/** The dependencies of the stores. None of them needs React. */
export interface StoreDependencies {
  appLifecycle: AppLifecycle;
  backupFileTransfer: BackupFileTransfer;
  billing: Billing;
  companionPublisher: CompanionPublisher;
  deviceAuthenticator: DeviceAuthenticator;
  homeGateway: HomeGateway;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  systemSettingsLauncher: SystemSettingsLauncher;
  /** Returns a random UUID. */
  generateId: () => string;
}

/** Everything outside the app. An entry point builds this object and passes it to `App`. */
export interface AppDependencies extends StoreDependencies {
  qrScanner: QrScanner;
  secretProtector: SecretProtector;
  TimePicker: TimePicker;
}
