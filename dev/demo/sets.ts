import type { Cast } from './cast';

export async function seedSets(_cast: Cast): Promise<void> {}
