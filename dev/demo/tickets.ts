import type { Cast } from './cast';

export async function seedTickets(_cast: Cast): Promise<void> {}
