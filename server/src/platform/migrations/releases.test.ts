import {expect, onTestFinished, test} from 'vitest';
import {scratchFolder} from '../../../../testing/command';
import {recordedJson, releaseFile, RELEASES} from '../../../../testing/releases/recorded';
import {startTestServer} from '../../../../testing/server';
import {unpack} from '../../backup/unpack';

test.each(RELEASES)('the database of release %s opens whole', async version => {
  const folder = scratchFolder();
  onTestFinished(folder.remove);
  await unpack(releaseFile(version, 'database.tar.gz'), folder.path);
  const server = await startTestServer({data: null, settings: {dataDir: folder.path}});
  onTestFinished(server.stop);
  const {at, email, replies} = recordedJson(version, 'replies.json');
  server.clock.freezeAt(at);
  const buyer = await server.signIn(email);
  for (const [path, reply] of Object.entries(replies)) {
    expect(await buyer.get(path), path).toMatchObject(reply);
  }
  const approver = await server.signIn(replies['/me'].approver.email);
  const {items} = await buyer.get('/orders');
  expect(await approver.get('/account/balance')).toMatchObject({
    uninvoicedCents: items[0].totalCents + items[1].totalCents,
  });
});
