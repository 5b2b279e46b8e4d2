import type { SeedContext } from './context';

export async function seedModeration(_seed: SeedContext): Promise<void> {}
