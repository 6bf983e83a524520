import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { DependenciesContext } from '@/store/contexts';

import { FakeTimePicker } from '../../dev/components/FakeTimePicker';
import type { FakeStoreDependencies } from '../../dev/fakes/createFakeStoreDependencies';
import { FakeQrScanner } from '../../dev/fakes/FakeQrScanner';
import { FakeSecretProtector } from '../../dev/fakes/FakeSecretProtector';
import type { Fixture } from '../../dev/fixtures/Fixture';
import { buildFixture, type FixtureName } from '../../dev/fixtures/fixtures';
import { createSeededFakes } from '../../dev/seeds/createSeededFakes';
import { WINDOW_SIZES, type WindowName } from './windowSizes';

const ROUTES_DIRECTORY = path.join(__dirname, '../../apps/mobile/app');

export type AppFakes = FakeStoreDependencies & {
  qrScanner: FakeQrScanner;
  secretProtector: FakeSecretProtector;
  TimePicker: typeof FakeTimePicker;
};

/** The fields of `Fixture` override those of the named fixture. */
export interface RenderAppOptions extends Partial<Fixture> {
  /** Defaults to "default", unless `homes` is given. */
  fixture?: FixtureName;
  url?: string;
  window?: WindowName;
  fontScale?: number;
  /** The start of the fake clock. */
  now?: Date;
  /** Runs after seeding and before the app starts. */
  prepare?: (fakes: AppFakes) => unknown;
}

export interface RenderedApp {
  fakes: AppFakes;
  getPathname: () => string;
  /** Ends the app and starts it again with the same storages and homes. */
  relaunch: (url?: string) => Promise<void>;
}

/** Advances the fake clock, and renders what its timers and promises change. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setWindowSize(windowName: WindowName, fontScale = 1): void {
  const size = { ...WINDOW_SIZES[windowName], scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

async function launchApp(fakes: AppFakes, url: string): Promise<ReturnType<typeof renderRouter>> {
  function Wrapper({ children }: { children: ReactNode }) {
    return <DependenciesContext value={fakes}>{children}</DependenciesContext>;
  }
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: Wrapper });
  await advanceTime();
  // The first screen mounts when the homes have loaded, and then starts its own requests.
  await advanceTime();
  return view;
}

/** Renders the real routes over fakes, with fake timers, and waits for the first screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { fixture, url = '/', window = 'phone', fontScale, now, prepare, ...overrides } = options;
  jest.useFakeTimers({ now: now ?? jest.getRealSystemTime() });
  setWindowSize(window, fontScale);

  const fixtureName = fixture ?? (overrides.homes ? null : 'default');
  const baseFixture = fixtureName === null ? { homes: [] } : buildFixture(fixtureName);
  const fakes = {
    ...(await createSeededFakes({ ...baseFixture, ...overrides }, fixtureName)),
    qrScanner: new FakeQrScanner(),
    secretProtector: new FakeSecretProtector(),
    TimePicker: FakeTimePicker,
  };
  await prepare?.(fakes);

  let view = await launchApp(fakes, url);
  return {
    fakes,
    getPathname: () => view.getPathname(),
    async relaunch(nextUrl = '/') {
      await act(async () => fakes.appLifecycle.moveToBackground());
      view.unmount();
      fakes.homeGateway.disableNotifications();
      view = await launchApp(fakes, nextUrl);
    },
  };
}
