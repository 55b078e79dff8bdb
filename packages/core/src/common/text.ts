const LETTERS_WITHOUT_A_BASE: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

/** Text as searches compare it: no letter case, accents, apostrophes or repeated spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’]/g, '')
    .replace(/[øłđıæœß]/g, (letter) => LETTERS_WITHOUT_A_BASE[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** "The Late Ferries" gives "LF". */
export function initialsOf(name: string): string {
  const words = name
    .trim()
    .replace(/^the\s+/i, '')
    .split(/\s+/);
  const lettered = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (lettered.slice(0, 2).join('') || ([...name.trim()][0] ?? '')).toUpperCase();
}

/** A name that every file system takes: at most 200 bytes, with room left for an extension. */
export function safeFileName(name: string): string {
  const letters = [...name.replace(/[\\/:*?"<>|%#\p{Cc}\s]+/gu, ' ')].slice(0, 200);
  const encoder = new TextEncoder();
  while (encoder.encode(letters.join('')).length > 200) letters.pop();
  return letters.join('').replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';
}
