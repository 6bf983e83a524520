import { requireNativeModule } from 'expo';

import { createHomeKitGateway } from './createHomeKitGateway';
import type { HomeGateway } from './HomeGateway';
import type { NativeHomeModule } from './NativeHomeModule';

export function loadHomeKitGateway(): HomeGateway {
  return createHomeKitGateway(requireNativeModule<NativeHomeModule>('PorchlightHome'));
}
