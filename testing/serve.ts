// The test server in a process of its own, for the screen tests. It ends when its parent does.
import {startTestServer} from './server';

const server = await startTestServer();
process.send(server.url);
process.on('disconnect', server.stop);
