import type { Cast } from './cast';

export async function seedMembers(_cast: Cast): Promise<void> {}
