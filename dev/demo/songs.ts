import type { Cast } from './cast';

export async function seedSongs(_cast: Cast): Promise<void> {}
