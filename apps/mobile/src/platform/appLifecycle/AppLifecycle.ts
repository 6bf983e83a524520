import type { Unsubscribe } from '@/platform/Unsubscribe';

/**
 * - `foregrounded`: active again after `backgrounded`.
 * - `backgrounded`: no longer on screen.
 * - `deactivated`: on screen without focus, as in the app switcher or under a system prompt.
 * - `activated`: has focus again. After `backgrounded`, it precedes `foregrounded`.
 */
export type LifecycleEvent = 'foregrounded' | 'backgrounded' | 'deactivated' | 'activated';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}
