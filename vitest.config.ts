import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{apps,packages}/*/test/**/*.test.ts',
            'dev/test/**/*.test.ts',
            'test/unit/**/*.test.ts',
          ],
          exclude: ['apps/mobile/test/native/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/{rules,integration}/**/*.test.ts'],
          setupFiles: ['test/support/checkServerQueries.ts'],
        },
      },
    ],
  },
});
