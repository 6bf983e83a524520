export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SAMPLING_INTERVAL_MS = 15 * MINUTE_MS;

/** An unchanged value is stored at most this often, as evidence that recording continued. */
export const MIN_REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

/** Exceeds the sum of the two intervals above, and is exceeded when one sample is missed. */
export const GAP_THRESHOLD_MS = 25 * MINUTE_MS;
