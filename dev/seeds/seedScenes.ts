import type { SeedContext } from './SeedContext';

export async function seedScenes(_context: SeedContext): Promise<void> {}
