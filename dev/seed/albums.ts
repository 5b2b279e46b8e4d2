import type { SeedContext } from './context';

export async function seedAlbums(_seed: SeedContext): Promise<void> {}
