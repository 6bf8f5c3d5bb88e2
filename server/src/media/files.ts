import {realpath, stat} from 'node:fs/promises';
import {join, sep} from 'node:path';
import sharp from 'sharp';
import type {Picture} from './picture';

/** Not SVG, which can pull in other files. */
const PHOTO_NAME = /\.(jpe?g|png|webp|gif|avif|tiff?)$/i;

/** Links are followed only as far as they stay inside the media folder. */
export async function findFile(dataDir: string, path: string): Promise<Picture | undefined> {
  const folder = join(dataDir, 'media');
  const [root, file] = await Promise.all([realpath(folder), realpath(join(folder, path))]).catch(
    () => [],
  );
  if (!root || !file?.startsWith(root + sep) || !PHOTO_NAME.test(file)) {
    return undefined;
  }
  const {mtimeMs, size} = await stat(file);
  return {
    key: `file ${file} ${mtimeMs} ${size}`,
    open: side =>
      sharp(file, {autoOrient: true}).resize(side, side, {fit: 'inside', withoutEnlargement: true}),
  };
}

// libvips remembers files by name alone, and would go on serving one that was replaced.
sharp.cache(false);
