import type { Cast } from './cast';

export async function seedGigs(_cast: Cast): Promise<void> {}
