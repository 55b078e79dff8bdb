/** Type comes from the phone's own fonts, which cover every script that it can show. */
export const PAPER_CSS = `
@page { margin: 40pt 44pt; }
:root { --primary: #5B2DAE; --muted: #585D69; --heading: system-ui, sans-serif; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { color: #111; font: 13pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: flex-end; gap: 18pt; padding-bottom: 8pt; border-bottom: 2.5pt solid var(--primary); break-inside: avoid; break-after: avoid; }
header > :first-child { flex: 1; }
h1 { line-height: 1.2; }
h2 { margin-top: 18pt; color: var(--muted); font-size: 11pt; letter-spacing: 0.08em; text-transform: uppercase; break-after: avoid; }
.note { color: var(--muted); font-size: 11pt; }
li { display: flex; align-items: center; gap: 10pt; min-height: 1.4em; border-bottom: 0.75pt solid #D5D7DD; font-weight: 800; line-height: 1.15; break-inside: avoid; }
.number { min-width: 26pt; color: var(--muted); font-size: 0.55em; font-weight: 600; }
.title { flex: 1; }
.key { color: var(--primary); font-weight: 800; white-space: nowrap; }
li .key { font-size: 0.75em; }
header .key { font-size: 28pt; line-height: 1.1; }
article { break-before: page; page-break-before: always; }
.chart { margin-top: 14pt; }
.narrow .chart { columns: 2; column-gap: 20pt; column-fill: auto; }
`;
