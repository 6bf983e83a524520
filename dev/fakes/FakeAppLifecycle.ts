import type { AppLifecycle, LifecycleEvent } from '@/platform/appLifecycle/AppLifecycle';

import { Emitter } from './Emitter';

export class FakeAppLifecycle extends Emitter<LifecycleEvent> implements AppLifecycle {
  moveToBackground(): void {
    this.emit('deactivated');
    this.emit('backgrounded');
  }

  moveToForeground(): void {
    this.emit('activated');
    this.emit('foregrounded');
  }
}
