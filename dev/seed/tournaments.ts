import type { SeedContext } from './context';

export async function seedTournaments(_seed: SeedContext): Promise<void> {}
