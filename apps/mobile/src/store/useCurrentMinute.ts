import { useEffect, useState } from 'react';

import { useDependencies } from './contexts';

const MINUTE_MS = 60_000;

/** The current time, renewed as each minute begins and on each return to the foreground. */
export function useCurrentMinute(): Date {
  const { appLifecycle } = useDependencies();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(
    () =>
      appLifecycle.subscribe((event) => {
        if (event === 'foregrounded') setNow(new Date());
      }),
    [appLifecycle],
  );

  return now;
}
