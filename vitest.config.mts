import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  plugins: [
    {
      // Equivalent of babel-plugin-inline-import, which bundles the migrations in the app.
      name: 'inline-sql',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : null,
    },
  ],
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**'],
    setupFiles: ['test/support/setup.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
  },
});
