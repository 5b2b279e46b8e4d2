import type { SeedContext } from './context';

export async function seedOpportunities(_seed: SeedContext): Promise<void> {}
