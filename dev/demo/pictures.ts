import sharp from 'sharp';

const draw = (shapes: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${shapes}</svg>`))
    .jpeg({ quality: 92 })
    .toBuffer();

const repeat = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

/** From 0 to 1, uneven but the same in every run. */
const scatter = (index: number) => Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;

const sky = (...colors: string[]) => `
  <linearGradient id="sky" x2="0" y2="1">
    ${colors.map((color, stop) => `<stop offset="${stop / colors.length}" stop-color="${color}"/>`).join('')}
  </linearGradient>
  <rect width="1200" height="900" fill="url(#sky)"/>`;

const guitarist = (x: number, lean: number) => `
  <g transform="translate(${x} 720) rotate(${lean})">
    <circle cy="-330" r="30"/>
    <path d="M-26 0 -18-160M30 0 18-160" stroke-width="34"/><path d="M0-250V-170" stroke-width="84"/>
    <g transform="translate(-20 -160) rotate(-28)" stroke="none" fill="#F8C98B">
      <circle cx="-16" r="46"/><circle cx="34" r="34"/><rect x="146" y="-11" width="34" height="22" rx="6"/>
      <path d="M30-6h118v12H30zM-32-16h8v32h-8z" fill="#7C2D12"/><circle cx="20" r="14" fill="#12061F"/>
    </g>
    <path d="M30-262 70-190 92-212M-34-262-76-206-30-170" fill="none" stroke-width="20"/>
  </g>`;

/** A trio under stage lights, seen over the crowd. */
export const drawStage = (glow: string) =>
  draw(`
    ${sky('#14082B', '#4C1D95', glow)}
    ${repeat(5, (n) => `<path d="M${120 + n * 240} 40 ${n * 160 + 120} 720h320z" fill="#fff" opacity=".1"/><circle cx="${120 + n * 240}" cy="44" r="18" fill="#FFF4D6"/>`)}
    <g fill="#12061F" stroke="#12061F" stroke-linecap="round" stroke-linejoin="round">
      ${guitarist(310, -4)}${guitarist(590, 0)}${guitarist(870, 5)}
      <rect y="715" width="1200" height="185"/>
    </g>
    ${repeat(13, (n) => `<g transform="translate(${n * 100} ${770 + scatter(n) * 40})" fill="#2A1450"><circle r="36"/><ellipse cy="110" rx="74" ry="80"/></g>`)}`);

/** A ferry crossing a harbor at dusk. */
export const drawHarbor = () =>
  draw(`
    ${sky('#2E1065', '#BE4B8C', '#FDBA74')}
    <circle cx="760" cy="520" r="150" fill="#FFE9B8"/>
    <rect y="600" width="1200" height="300" fill="#2E1065"/>
    ${repeat(11, (n) => `<rect x="${660 - scatter(n) * 90}" y="${618 + n * 25}" width="${280 - n * 14}" height="6" rx="3" fill="#FDBA74" opacity="${0.8 - n * 0.06}"/>`)}
    <path d="M280 560h420l-46 58H316zM330 500h300v62H330zM390 455h170v47H390zM490 405h36v52h-36z" fill="#14082B"/>
    ${repeat(7, (n) => `<rect x="${350 + n * 39}" y="520" width="24" height="20" rx="4" fill="#FFE9B8"/>`)}`);

/** Fruit trees under a full moon. */
export const drawOrchard = () =>
  draw(`
    ${sky('#0B1033', '#1E3A8A', '#0E7490')}
    ${repeat(60, (n) => `<circle cx="${scatter(n) * 1200}" cy="${scatter(n + 99) * 480}" r="2" fill="#fff" opacity=".7"/>`)}
    <circle cx="800" cy="250" r="100" fill="#FEF3C7"/>
    <ellipse cx="600" cy="900" rx="900" ry="200" fill="#061A24"/>
    ${repeat(5, (n) => `<g transform="translate(${120 + n * 240} ${560 + Math.abs(n - 2) * 16})"><path d="M-10 60h20v130h-20z" fill="#061A24"/><circle r="96" fill="#061A24"/>${repeat(6, (fruit) => `<circle cx="${Math.cos(fruit + n) * 58}" cy="${Math.sin(fruit * 2 + n) * 54}" r="8" fill="#FDBA74"/>`)}</g>`)}`);

const STATIONS: [label: string, needs: string, x: number, y: number][] = [
  ['Bass amp', 'DI', 240, 250],
  ['Drums', '4 mics', 600, 250],
  ['Guitar amp', '1 mic', 960, 250],
  ['Bass', 'Vocal mic', 240, 530],
  ['Lead vocal', 'Mic and DI', 600, 530],
  ['Twelve-string', 'DI', 960, 530],
];

export const drawStagePlot = () =>
  draw(`
    <rect width="1200" height="900" fill="#fff"/>
    <rect x="50" y="70" width="1100" height="700" rx="28" fill="none" stroke="#6739B7" stroke-width="5"/>
    <g font-family="sans-serif" font-size="32" text-anchor="middle" fill="#370382">
      ${STATIONS.map(
        ([label, needs, x, y]) => `
          <rect x="${x - 140}" y="${y - 90}" width="280" height="170" rx="24" fill="#EEE8FF"/>
          <text x="${x}" y="${y - 10}" font-size="34" font-weight="bold">${label}</text>
          <text x="${x}" y="${y + 38}">${needs}</text>`,
      ).join('')}
      ${repeat(3, (n) => `<path d="M${180 + n * 360} 720h120l-22-54h-76z" fill="#6739B7"/>`)}
      <text x="600" y="840" letter-spacing="8">AUDIENCE</text>
    </g>`);
