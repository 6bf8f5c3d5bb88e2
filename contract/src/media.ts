import {z} from 'zod';
import {requiredText} from './fields';
import {route} from './route';

export const pictureSize = z.enum(['list', 'detail']);
export type PictureSize = z.infer<typeof pictureSize>;

export const getPicture = route({
  method: 'GET',
  path: '/media/*',
  summary: 'A file in DATA_DIR/media, or a built-in `drawings/NAME[/COLOR]`, as WebP',
  access: 'open',
  params: z.object({'*': requiredText(2000)}),
  query: z.object({size: pictureSize.default('detail')}),
});
