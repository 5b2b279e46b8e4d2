import type { SeedContext } from './context';

export async function seedEvents(_seed: SeedContext): Promise<void> {}
