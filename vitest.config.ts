import {defineConfig} from 'vitest/config';

const PATIENT = {testTimeout: 120_000, hookTimeout: 120_000};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'api', include: ['{contract,server}/**/*.test.ts'], ...PATIENT}},
      {
        test: {
          name: 'journeys',
          include: ['e2e/**/*.test.ts'],
          ...PATIENT,
          expect: {poll: {timeout: 20_000}},
        },
      },
    ],
  },
});
