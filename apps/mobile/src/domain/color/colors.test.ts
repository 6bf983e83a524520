import { COLOR_PRESETS, getColorName } from './colors';

describe('getColorName', () => {
  it.each([0, 359, 360])('names hue %d red', (hue) => {
    expect(getColorName({ hue, saturation: 100 })).toBe('red');
  });

  it('names an unsaturated color white, whatever its hue', () => {
    expect(getColorName({ hue: 200, saturation: 0 })).toBe('white');
  });

  it('gives each preset a distinct name', () => {
    expect(new Set(COLOR_PRESETS.map(getColorName)).size).toBe(COLOR_PRESETS.length);
  });
});
