/** Just under 1 °C, so that floating-point error does not reject a gap of one degree. */
const MIN_GAP_CELSIUS = 0.99;

export interface Threshold {
  celsius: number;
  /** The values that the threshold can take, in ascending order. */
  setpoints: number[];
}

/**
 * Keeps the heating threshold below the cooling threshold. `opposite` moves away from `changed`,
 * and `changed` stops short when `opposite` is at the end of its range. `direction` is 1 when
 * `opposite` is the cooling threshold. Returns null if the two ranges leave no valid pair.
 */
export function separateThresholds(
  changed: Threshold,
  opposite: Threshold,
  direction: 1 | -1,
): { changedCelsius: number; oppositeCelsius: number } | null {
  const hasGap = (changedCelsius: number, oppositeCelsius: number): boolean =>
    (oppositeCelsius - changedCelsius) * direction >= MIN_GAP_CELSIUS;
  const sortOutward = (values: number[]): number[] =>
    [...values].sort((first, second) => (first - second) * direction);

  const oppositeCandidates = sortOutward([opposite.celsius, ...opposite.setpoints]).filter(
    (celsius) => (celsius - opposite.celsius) * direction >= 0,
  );
  const oppositeCelsius =
    oppositeCandidates.find((celsius) => hasGap(changed.celsius, celsius)) ??
    oppositeCandidates.at(-1) ??
    opposite.celsius;
  const changedCelsius = hasGap(changed.celsius, oppositeCelsius)
    ? changed.celsius
    : sortOutward(changed.setpoints)
        .filter((celsius) => hasGap(celsius, oppositeCelsius))
        .at(-1);
  return changedCelsius === undefined ? null : { changedCelsius, oppositeCelsius };
}
