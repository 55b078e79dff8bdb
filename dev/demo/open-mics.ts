import type { Cast } from './cast';

export async function seedOpenMics(_cast: Cast): Promise<void> {}
