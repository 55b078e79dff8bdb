import type { Cast } from './cast';

export async function seedTakes(_cast: Cast): Promise<void> {}
