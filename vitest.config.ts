import { defineConfig } from 'vitest/config';

/** `*.data.test.ts` check real files that are not in the repository; `TEST_DATA_DIR` names their folder. */
export default defineConfig({
  test: {
    include: [`{core,server,scripts}/**/*${process.env.TEST_DATA_DIR ? '.data' : ''}.test.ts`],
    exclude: ['**/node_modules/**', ...(process.env.TEST_DATA_DIR ? [] : ['**/*.data.test.ts'])],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
