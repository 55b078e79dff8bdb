import { invalidChords } from '@roomtone/core';
import { useMemo } from 'react';
import { Notice } from '@/components/common';

const MOST_NAMED = 5;

export function InvalidChordsNotice({ body }: { body: string }) {
  const invalid = useMemo(() => invalidChords(body), [body]);
  if (!invalid.length) return null;
  const named = invalid.slice(0, MOST_NAMED).join(', ') + (invalid.length > MOST_NAMED ? ' and more' : '');
  const verdict =
    invalid.length === 1
      ? 'is not a chord. It saves as typed, but'
      : 'are not chords. They save as typed, but';
  return <Notice tone="waiting" message={`${named} ${verdict} won’t transpose.`} />;
}
