import { advanceTime, renderApp } from '../support/renderApp';

// The paths of `AppLink` in apps/mobile/targets/core/AppLink.swift.
const PATHS = ['/', '/scenes', '/paywall', '/accessory/reading-lamp.lightbulb'];

describe('a link from a widget, a control or Siri', () => {
  it.each(PATHS)('opens %s and writes nothing', async (path) => {
    const { fakes, getPathname } = await renderApp({ fixture: 'default', url: path });

    await advanceTime(10_000);

    expect(getPathname()).toBe(path);
    expect(fakes.homeGateway.recordedWrites).toEqual([]);
  });
});
