import {afterAll} from 'vitest';
import {startTestServer} from './server';

/** One server for the test file that awaits this at its top. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
