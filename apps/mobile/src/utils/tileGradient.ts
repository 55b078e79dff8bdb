import { tileGradients, type ColorPair } from '@/theme/tokens';

/** The same id always gets the same gradient. */
export function tileGradient(id: string): ColorPair {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return tileGradients[sum % tileGradients.length] ?? tileGradients[0];
}
