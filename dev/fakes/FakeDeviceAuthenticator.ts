import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '@/platform/deviceAuthenticator/DeviceAuthenticator';

import type { FakeAppLifecycle } from './FakeAppLifecycle';
import { waitForDuration } from './waitForDuration';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  result: AuthenticationResult = 'succeeded';
  /** How long the prompt stays on screen. */
  latencyMs = 0;
  readonly recordedPrompts: string[] = [];
  private readonly appLifecycle: FakeAppLifecycle;

  constructor(appLifecycle: FakeAppLifecycle) {
    this.appLifecycle = appLifecycle;
  }

  /** Like the system prompt, takes the focus from the app while it is shown. */
  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.recordedPrompts.push(promptMessage);
    if (this.result === 'passcodeNotSet') return this.result;
    this.appLifecycle.emit('deactivated');
    await waitForDuration(this.latencyMs);
    this.appLifecycle.emit('activated');
    return this.result;
  }
}
