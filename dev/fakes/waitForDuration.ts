/** A `durationMs` of 0 starts no timer, and `Infinity` never resolves. */
export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => {
    if (durationMs === 0) resolve();
    else if (Number.isFinite(durationMs)) setTimeout(resolve, durationMs);
  });
}
