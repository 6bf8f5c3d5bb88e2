import {defineConfig} from 'vitest/config';

// Files in one worker share their modules, which spares each of them compiling the embedded database.
const SHARED = {testTimeout: 120_000, hookTimeout: 120_000, isolate: false};

export default defineConfig({
  test: {
    projects: [
      {test: {...SHARED, name: 'api', include: ['{contract,server}/**/*.test.ts']}},
      {
        test: {
          ...SHARED,
          name: 'journeys',
          include: ['e2e/**/*.test.ts'],
          expect: {poll: {timeout: 20_000}},
        },
      },
    ],
  },
});
