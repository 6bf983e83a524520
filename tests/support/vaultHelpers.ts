import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SetupCode } from '@/domain/setupCode/setupCodes';
import { createSetupCodeRepository } from '@/store/vault/createSetupCodeRepository';

import { buildHome, buildLight } from '../../dev/builders';
import { renderApp, type AppFakes, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Renders the app on a home with one light, "Lamp", and `codes` in the vault. */
export function renderVault(
  codes: SetupCode[],
  { prepare, ...options }: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    url: '/vault',
    homes: [buildHome({ rooms: { Lounge: [buildLight('Lamp')] } })],
    ...options,
    async prepare(fakes) {
      const repository = createSetupCodeRepository(fakes.secureStorage);
      await repository.loadCodes();
      for (const code of codes) await repository.saveCode(code);
      await prepare?.(fakes);
    },
  });
}

export async function readStoredCodes({ secureStorage }: AppFakes): Promise<SetupCode[]> {
  return (await createSetupCodeRepository(secureStorage).loadCodes()).codes;
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function scanText({ qrScanner }: AppFakes, text: string): Promise<void> {
  await act(async () => qrScanner.scanText(text));
}
