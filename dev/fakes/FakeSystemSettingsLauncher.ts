import type { SystemSettingsLauncher } from '@/platform/systemSettingsLauncher/SystemSettingsLauncher';

export class FakeSystemSettingsLauncher implements SystemSettingsLauncher {
  openCount = 0;

  openSettings(): Promise<void> {
    this.openCount += 1;
    return Promise.resolve();
  }
}
