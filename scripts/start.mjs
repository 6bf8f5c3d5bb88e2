await import('./install.mjs');
await import('./build.mjs');

process.argv.splice(2, 0, 'demo');
await import('../dist/server/supply.mjs');
