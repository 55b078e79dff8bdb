import { useState } from 'react';

/** The value, or the last one that there was: for what must stay drawn while it closes. */
export function useLastKnown<Value>(value: Value | undefined): Value | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
