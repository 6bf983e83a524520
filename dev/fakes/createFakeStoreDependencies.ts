import type { PlanId } from '@/domain/entitlement/types';
import type { Home } from '@/domain/home/types';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { HomeAuthorization } from '@/platform/homeGateway/HomeGateway';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackupFileTransfer } from './FakeBackupFileTransfer';
import { createActiveEntitlement, FakeBilling } from './FakeBilling';
import { FakeCompanionPublisher } from './FakeCompanionPublisher';
import { FakeDeviceAuthenticator } from './FakeDeviceAuthenticator';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSystemSettingsLauncher } from './FakeSystemSettingsLauncher';
import { FakeHomeGateway } from './homeGateway/FakeHomeGateway';

export interface FakeStoreDependencies extends StoreDependencies {
  appLifecycle: FakeAppLifecycle;
  backupFileTransfer: FakeBackupFileTransfer;
  billing: FakeBilling;
  companionPublisher: FakeCompanionPublisher;
  deviceAuthenticator: FakeDeviceAuthenticator;
  homeGateway: FakeHomeGateway;
  keyValueStorage: FakeKeyValueStorage;
  secureStorage: FakeSecureStorage;
  systemSettingsLauncher: FakeSystemSettingsLauncher;
}

export interface FakeOptions {
  homes?: readonly Home[];
  /** Defaults to "granted". */
  authorization?: HomeAuthorization;
  /** The plan that the fake store reports. Defaults to "lifetime"; null is the free tier. */
  plan?: PlanId | null;
  /** The round-trip time to an accessory. The default, 0, starts no timer. */
  latencyMs?: number;
}

function generateRandomUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeStoreDependencies(options: FakeOptions = {}): FakeStoreDependencies {
  const { homes = [], authorization = 'granted', plan = 'lifetime', latencyMs = 0 } = options;

  const homeGateway = new FakeHomeGateway(homes);
  homeGateway.authorization = authorization;
  homeGateway.faults.latencyMs = latencyMs;

  const billing = new FakeBilling();
  if (plan !== null) billing.entitlement = createActiveEntitlement(plan);

  const appLifecycle = new FakeAppLifecycle();
  return {
    appLifecycle,
    backupFileTransfer: new FakeBackupFileTransfer(),
    billing,
    companionPublisher: new FakeCompanionPublisher(),
    deviceAuthenticator: new FakeDeviceAuthenticator(appLifecycle),
    homeGateway,
    keyValueStorage: new FakeKeyValueStorage(),
    secureStorage: new FakeSecureStorage(),
    systemSettingsLauncher: new FakeSystemSettingsLauncher(),
    generateId: generateRandomUuid,
  };
}
