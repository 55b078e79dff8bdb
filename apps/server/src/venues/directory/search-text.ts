import { foldText } from '@roomtone/core';

const wordsOf = (text: string) => [...new Set(foldText(text).match(/[^\s,./()-]+/g))];

/** What a listing is found by: each word of its name and city, with a space before it. */
export const searchTextOf = (name: string, city: string) => ` ${wordsOf(`${name} ${city}`).join(' ')}`;

/** A LIKE pattern for each word typed. One or two letters match only at a word's start, where the index has them. */
export const searchPatternsOf = (search: string) =>
  wordsOf(search).map((word) =>
    /^[a-z]{1,2}$/.test(word) ? `% ${word}%` : `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  );
