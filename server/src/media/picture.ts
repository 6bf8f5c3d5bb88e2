import {createHash} from 'node:crypto';
import type {Sharp} from 'sharp';
import type {PictureSize} from '@supply/contract/media';

export interface Picture {
  /** Changes whenever the picture does. */
  key: string;
  /** The picture, fitted into a square of this many pixels. */
  open: (side: number) => Sharp;
}

/** Three times the size on screen, for the densest phones. */
const SIDES: Record<PictureSize, number> = {list: 240, detail: 720};
/** Entries, each of tens of kilobytes. */
const CACHE_LIMITS: Record<PictureSize, number> = {list: 4000, detail: 300};

async function encode(picture: Picture, size: PictureSize) {
  const bytes = await picture.open(SIDES[size]).webp({quality: 85, effort: 2}).toBuffer();
  return {bytes, etag: `"${createHash('sha256').update(bytes).digest('base64url')}"`};
}

type Cache = Map<string, ReturnType<typeof encode>>;
const caches: Record<PictureSize, Cache> = {list: new Map(), detail: new Map()};

/** Simultaneous requests share one rendering, and the least recently used is forgotten first. */
export function render(picture: Picture, size: PictureSize) {
  const cache = caches[size];
  const rendering = cache.get(picture.key) ?? encode(picture, size);
  cache.delete(picture.key);
  cache.set(picture.key, rendering);
  const [oldest = ''] = cache.keys();
  if (cache.size > CACHE_LIMITS[size]) {
    cache.delete(oldest);
  }
  rendering.catch(() => cache.delete(picture.key));
  return rendering;
}
