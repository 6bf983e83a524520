import { createHomeIndex, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';
import { createReference } from '@/domain/reference/references';
import { encodeMatterManualCode } from '@/domain/setupCode/matterManualCode';
import type { SetupCode } from '@/domain/setupCode/setupCodes';
import { createSetupCodeRepository } from '@/store/vault/createSetupCodeRepository';

import { buildSetupCode } from '../builders/buildSetupCode';

import type { SeedContext } from './SeedContext';

const LARGE_HOME_CODE_COUNT = 80;

function linkAccessory(index: HomeIndex, accessoryId: string): Partial<SetupCode> {
  const accessory = createReference(index, 'accessory', accessoryId);
  return accessory ? { accessory, label: accessory.accessoryName.slice(0, 40) } : {};
}

function buildMapleHouseCodes(index: HomeIndex): SetupCode[] {
  const porchLight = createReference(index, 'accessory', 'porch-light');
  const removedAccessory = porchLight && {
    ...porchLight,
    id: 'garden-lights',
    accessoryId: 'garden-lights',
    accessoryName: 'Garden lights',
  };
  return [
    buildSetupCode(1, { input: 'X-HM://0023ISYWYXMAP', ...linkAccessory(index, 'front-door') }),
    buildSetupCode(2, { input: 'MT:Y.K9042C00KA0648G00', ...linkAccessory(index, 'desk-lamp') }),
    buildSetupCode(3, { input: '518-08-582', ...linkAccessory(index, 'thermostat') }),
    buildSetupCode(4, {
      input: 'X-HM://0081YCYEP3QYT',
      ...linkAccessory(index, 'lighting-bridge'),
      label: 'Hallway cupboard bridge',
    }),
    buildSetupCode(5, { input: 'MT:A3L90ARR15G6N57Y900', label: 'Spare plug' }),
    buildSetupCode(6, { input: '7391-0462', label: 'Summer lights', accessory: removedAccessory }),
    buildSetupCode(7, { input: '1040-384-4873', ...linkAccessory(index, 'coffee-maker') }),
  ];
}

function buildAccessoryCodes(index: HomeIndex, accessories: Accessory[]): SetupCode[] {
  return accessories.map(({ id, standard }, accessoryIndex) => {
    const fields = { discriminator: 3840, passcode: 20_202_021 + accessoryIndex, ids: null };
    return buildSetupCode(accessoryIndex + 1, {
      input: standard === 'matter' ? encodeMatterManualCode(fields) : undefined,
      ...linkAccessory(index, id),
    });
  });
}

function buildCodes({ fixtureName, homes }: SeedContext): SetupCode[] {
  const index = createHomeIndex(homes);
  const accessories = homes.flatMap((home) => home.accessories);
  switch (fixtureName) {
    case 'default':
    case 'long-names':
    case 'member':
      return buildMapleHouseCodes(index);
    case 'healthy':
      return buildAccessoryCodes(index, accessories);
    case 'large-home':
      return buildAccessoryCodes(index, accessories.slice(0, LARGE_HOME_CODE_COUNT));
    default:
      return [];
  }
}

export async function seedSetupCodes(context: SeedContext): Promise<void> {
  const repository = createSetupCodeRepository(context.dependencies.secureStorage);
  await repository.loadCodes();
  for (const code of buildCodes(context)) await repository.saveCode(code);
}
