import { requireNativeModule } from 'expo';

import type { SecretProtector } from './SecretProtector';

/** The module is modules/porchlight-privacy/ios/PorchlightPrivacyModule.swift. */
interface NativePrivacyModule extends Pick<SecretProtector, 'copySecret'> {
  addCoverRequest(): Promise<void>;
  removeCoverRequest(): Promise<void>;
}

export function createDeviceSecretProtector(): SecretProtector {
  const nativeModule = requireNativeModule<NativePrivacyModule>('PorchlightPrivacy');
  return {
    copySecret: (text, lifetimeMs) => nativeModule.copySecret(text, lifetimeMs),
    coverSnapshots() {
      void nativeModule.addCoverRequest();
      return () => void nativeModule.removeCoverRequest();
    },
  };
}
