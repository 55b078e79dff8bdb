const { palettes } = require('./src/theme/tokens');

/** Each token is a class name (`bg-card`, `border-hairline`) whose value the nearest ThemeScope sets. */
const tokenColors = Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`]));

module.exports = {
  content: [`${__dirname}/App.tsx`, `${__dirname}/src/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent' },
    extend: {
      spacing: { gutter: '24px' },
      // On phones the preset would make `border-hairline` a width on all four sides, besides our colour.
      borderWidth: { hairline: undefined },
      borderRadius: {
        field: '10px',
        button: '12px',
        card: '16px',
        hero: '20px',
        sheet: '24px',
        panel: '32px',
      },
    },
  },
};
