import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {ROOT, run, unlessFresh} from './freshness.mjs';

const SHARED = ['package-lock.json', 'contract/src', 'scripts/build.mjs'];
const APP = [
  'src',
  'public',
  'index.js',
  'global.css',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.js',
];

function precompress(folder) {
  for (const name of readdirSync(folder, {recursive: true}).filter(file =>
    /\.(js|css|ttf|wasm)$/.test(file),
  )) {
    writeFileSync(
      join(folder, `${name}.gz`),
      gzipSync(readFileSync(join(folder, name)), {level: 9}),
    );
  }
}

await unlessFresh('dist/server/.built', [...SHARED, 'server/src', 'tsdown.config.ts'], () =>
  run('npx tsdown'),
);

await unlessFresh('dist/app/.built', [...SHARED, ...APP.map(name => `app/${name}`)], () => {
  run('npx expo export --platform web --output-dir ../dist/app', 'app', {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  });
  precompress(join(ROOT, 'dist/app'));
});
