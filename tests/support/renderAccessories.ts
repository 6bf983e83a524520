import { act } from '@testing-library/react-native';

import { resolveControls } from '@/domain/control/resolveControls';
import type { Accessory, CharacteristicValue } from '@/domain/home/types';

import { buildHome } from '../../dev/builders';
import { renderApp, type AppFakes, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Opens the Dashboard of a home in which every control of `accessory` is a favorite. */
export function renderTiles(
  accessory: Accessory,
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  return renderApp({
    homes: [buildHome({ rooms: { Hallway: [accessory], Study: [] } })],
    favoriteServiceIds: resolveControls(accessory).map((control) => control.serviceId),
    ...options,
  });
}

/** Opens the detail screen of the first control of `accessory`. */
export function renderDetail(
  accessory: Accessory,
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const url = `/accessory/${resolveControls(accessory)[0]?.serviceId}`;
  return renderTiles(accessory, { url, favoriteServiceIds: [], ...options });
}

/** Has the accessory report a value that changed outside the app. */
export async function reportValue(
  fakes: AppFakes,
  characteristicId: string,
  value: CharacteristicValue,
): Promise<void> {
  await act(async () => fakes.homeGateway.setValue(characteristicId, value));
}

/** Each write as its characteristic's name and its value, in order. */
export function listWrites(fakes: AppFakes): [string | undefined, unknown][] {
  return fakes.homeGateway.recordedWrites.map(({ characteristicId, value }) => [
    characteristicId.split('.').at(-1),
    value,
  ]);
}
