import type { SeedContext } from './SeedContext';

export async function seedSetupCodes(_context: SeedContext): Promise<void> {}
