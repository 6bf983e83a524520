import { reloadAppAsync } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/platform/AppDependencies';
import { createDeviceAppLifecycle } from '@/platform/appLifecycle/createDeviceAppLifecycle';

import { BrowserFileTransfer } from '../browser/BrowserFileTransfer';
import { createIndexedDbSessionStorage } from '../browser/createIndexedDbSessionStorage';
import { enableTouchDragging } from '../browser/enableTouchDragging';
import { loadCanvasKit } from '../browser/loadCanvasKit';
import { polyfillAccessibilityInfo } from '../browser/polyfillAccessibilityInfo';
import { FakeTimePicker } from '../components/FakeTimePicker';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import { FakeSecretProtector } from '../fakes/FakeSecretProtector';
import { createFileSessionStorage } from './createFileSessionStorage';
import { readRequestedSource } from './readRequestedSource';
import type { SessionSource } from './SessionStorage';
import { startSession, type Session } from './startSession';

const ACCESSORY_LATENCY_MS = 40;

export type DevFakes = Session['fakes'] &
  Pick<AppDependencies, 'secretProtector' | 'TimePicker'> & { qrScanner: FakeQrScanner };

export interface DevApp {
  App: ComponentType<{ dependencies: AppDependencies }>;
  fakes: DevFakes;
  source: SessionSource;
  /** Discards all stored data, and reloads with `source`. */
  restartWithSource: (source: SessionSource) => Promise<void>;
}

async function startBrowserSession(): Promise<Session> {
  enableTouchDragging();
  polyfillAccessibilityInfo();
  const [storage, requestedSource] = await Promise.all([
    createIndexedDbSessionStorage(),
    readRequestedSource(window.location.search),
    loadCanvasKit(),
  ]);
  const session = await startSession(storage, requestedSource);
  return { ...session, fakes: { ...session.fakes, backupFileTransfer: new BrowserFileTransfer() } };
}

export async function launchDevApp(): Promise<DevApp> {
  const isBrowser = Platform.OS === 'web';
  const session = await (isBrowser
    ? startBrowserSession()
    : startSession(createFileSessionStorage(), null));

  const fakes = {
    ...session.fakes,
    qrScanner: new FakeQrScanner(),
    secretProtector: new FakeSecretProtector(),
    TimePicker: FakeTimePicker,
  };
  fakes.homeGateway.faults.latencyMs = ACCESSORY_LATENCY_MS;
  createDeviceAppLifecycle().subscribe((event) => fakes.appLifecycle.emit(event));
  Object.assign(globalThis, { fakes });

  // The app imports Skia, which needs CanvasKit in the browser.
  const { App } = await import('@/App');
  return {
    App,
    fakes,
    source: session.source,
    async restartWithSource(source) {
      await session.endSession(source);
      if (isBrowser) window.location.assign('/');
      else await reloadAppAsync();
    },
  };
}
