import type { SeedContext } from './context';

export async function seedStudentRecords(_seed: SeedContext): Promise<void> {}
