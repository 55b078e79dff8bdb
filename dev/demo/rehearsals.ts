import type { Cast } from './cast';

export async function seedRehearsals(_cast: Cast): Promise<void> {}
