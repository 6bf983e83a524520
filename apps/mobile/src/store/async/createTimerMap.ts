/** At most one running timer for each key. */
export interface TimerMap {
  /** Replaces the running timer for `key`, if there is one. */
  start(key: string, delayMs: number, onElapsed: () => void): void;
  has(key: string): boolean;
  cancel(key: string): void;
  cancelAll(): void;
}

export function createTimerMap(): TimerMap {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function cancel(key: string): void {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  return {
    start(key, delayMs, onElapsed) {
      cancel(key);
      const timer = setTimeout(() => {
        timers.delete(key);
        onElapsed();
      }, delayMs);
      timers.set(key, timer);
    },
    has: (key) => timers.has(key),
    cancel,
    cancelAll: () => [...timers.keys()].forEach(cancel),
  };
}
