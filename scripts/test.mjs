import {exec} from 'node:child_process';
import {ROOT} from './freshness.mjs';

await import('./install.mjs');

/** Runs npm scripts one after another, printing each one's output in a piece. */
async function runEach(names) {
  for (const name of names) {
    await new Promise(resolve =>
      exec(`npm run -s ${name} 2>&1`, {cwd: ROOT, maxBuffer: Infinity}, (error, output) => {
        console.log(`${name}: ${error ? 'FAILED' : 'passed'}\n${output}`);
        process.exitCode ||= error ? 1 : 0;
        resolve();
      }),
    );
  }
}

// The screen tests use one core, so the rest runs beside them.
await Promise.all([runEach(['test:screens']), runEach(['lint', 'types', 'test:api'])]);
