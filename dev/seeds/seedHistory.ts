import type { SeedContext } from './SeedContext';

export async function seedHistory(_context: SeedContext): Promise<void> {}
