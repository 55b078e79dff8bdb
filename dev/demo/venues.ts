import type { Cast } from './cast';

export async function seedVenues(_cast: Cast): Promise<void> {}
