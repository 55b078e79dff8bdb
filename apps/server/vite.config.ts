import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  publicDir: false,
  ssr: { noExternal: ['@roomtone/core'] },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: { main: 'src/main.ts', admin: 'src/admin.ts' },
      // Flat output, since `paths.ts` expects to sit one folder below the package.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
});
