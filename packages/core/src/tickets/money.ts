/** "$1,021.42" */
export function formatCents(cents: number): string {
  const size = Math.abs(cents);
  const dollars = Math.floor(size / 100).toLocaleString('en-US');
  return `${cents < 0 ? '−' : ''}$${dollars}.${String(size % 100).padStart(2, '0')}`;
}

/** The cents in a price as people type it: "10", "$12.5", "1,200.00", or "12,50" on a keypad with no point. Else NaN. */
export function parseDollars(typed: string): number {
  const parts = /^(?=.*\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/.exec(
    typed.replace('$', '').trim(),
  );
  if (!parts) return NaN;
  const [, dollars = '', cents = ''] = parts;
  return Number(dollars.replaceAll(',', '') + cents.padEnd(2, '0'));
}
