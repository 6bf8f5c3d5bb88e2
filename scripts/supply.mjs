await import('./install.mjs');
(await import('tsx/esm/api')).register();
await import('../server/src/cli/main.ts');
