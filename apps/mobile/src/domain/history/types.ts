export interface Reading {
  /** Milliseconds since the Unix epoch. */
  timeMs: number;
  /** In the sensor's own unit. A binary sensor reads 1 or 0. */
  value: number;
}

/** Both bounds are inclusive, in milliseconds since the Unix epoch. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}
