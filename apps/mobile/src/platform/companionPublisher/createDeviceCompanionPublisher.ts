import { requireNativeModule } from 'expo';

import type { CompanionPublisher } from './CompanionPublisher';

/** The module is modules/porchlight-companion/PorchlightCompanion.swift. */
export function createDeviceCompanionPublisher(): CompanionPublisher {
  return requireNativeModule<CompanionPublisher>('PorchlightCompanion');
}
