import {defineConfig} from 'tsdown';

export default defineConfig({
  entry: {supply: 'server/src/cli/main.ts'},
  outDir: 'dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: {alwaysBundle: [/^@supply\/contract/]},
});
