import {getPicture} from '@supply/contract/media';
import {endpoint} from '../platform/endpoint';
import {found, notFound} from '../platform/errors';
import {sendTagged} from '../platform/etags';
import {findDrawing} from './drawings';
import {findFile} from './files';
import {render} from './picture';

const CACHING = 'public, max-age=86400, stale-while-revalidate=604800';
const DRAWING_PATH = /^drawings\/([^/]+)(?:\/([^/]+))?$/;

async function findPicture(path: string, dataDir?: string) {
  const [, name, color] = DRAWING_PATH.exec(path) ?? [];
  if (name) {
    return findDrawing(name, color);
  }
  return dataDir === undefined ? undefined : findFile(dataDir, path);
}

export const mediaRoutes = [
  endpoint(getPicture, async ({ctx, params: {'*': path}, query, reply}) => {
    const picture = found(await findPicture(path, ctx.settings.dataDir), 'Picture');
    const rendered = await render(picture, query.size).catch((err: unknown) => {
      ctx.log.warn({err, path}, 'Unreadable picture');
      throw notFound('Picture');
    });
    return sendTagged(reply, rendered, {type: 'image/webp', caching: CACHING});
  }),
];
