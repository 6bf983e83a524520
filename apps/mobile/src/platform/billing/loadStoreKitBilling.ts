import { requireNativeModule } from 'expo';

import type { Billing } from './Billing';
import { createStoreKitBilling } from './createStoreKitBilling';
import type { NativeBillingModule } from './NativeBillingModule';

export function loadStoreKitBilling(): Billing {
  return createStoreKitBilling(requireNativeModule<NativeBillingModule>('PorchlightBilling'));
}
