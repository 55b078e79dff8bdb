import { fileURLToPath } from 'node:url';

/** A folder of this package. This file is one level down both in `src` and in a bundle. */
const folder = (name: string) => fileURLToPath(new URL(/* @vite-ignore */ `../${name}`, import.meta.url));

export const MIGRATIONS_DIR = folder('migrations');
export const VIEWS_DIR = folder('views');
export const ASSETS_DIR = folder('assets');
