import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/test-setup.ts', 'e2e/**'];

const NO_STAND_INS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Shipped code knows nothing of stand-ins.',
};

/** The app's layers, from the top. Each may import from its own and from those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services', 'stores'],
  ['api', 'device'],
  ['theme', 'utils'],
];

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_STAND_INS, ...patterns] }] },
});

const layerRules = LAYERS.slice(1).map((folders, index) =>
  forbidImports(
    folders.map((folder) => `apps/mobile/src/${folder}/**`),
    {
      regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index + 1)
        .flat()
        .join('|')})(/|$)`,
      allowTypeImports: true,
      message: 'Imports run one way: screens, components and hooks, services and stores, api and device.',
    },
    { regex: 'device/phone', message: 'Only the entry point knows which Device the app runs on.' },
  ),
);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.bundle-*',
    '**/.expo',
    '**/.cache',
    'apps/mobile/{ios,android}',
    'test-results',
  ]),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['apps/mobile/{App.tsx,src/**}', 'dev/preview/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  forbidImports(['apps/*/src/**', 'apps/mobile/*.{ts,tsx}']),
  {
    ...forbidImports(['packages/*/src/**'], {
      regex: '^(node:|react|@nestjs|@/)|/apps/',
      message: 'Core holds pure rules for both sides.',
    }),
    ignores: TESTS,
  },
  layerRules,
  {
    files: [...TESTS, '**/*.js', '**/vite.config.ts'],
    extends: [ts.configs.disableTypeChecked],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
