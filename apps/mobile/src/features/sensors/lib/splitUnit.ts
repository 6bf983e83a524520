const QUANTITY_PATTERN = /^(-?[\d.,]+)\s(\S+)$/;

/** Splits "112 µg/m³" into its number and unit. "21.5°" and "Good" have no separate unit. */
export function splitUnit(text: string): { value: string; unit?: string } {
  const [, value = text, unit] = QUANTITY_PATTERN.exec(text) ?? [];
  return { value, unit };
}
