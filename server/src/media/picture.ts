import {LRUCache} from 'lru-cache';
import type {Sharp} from 'sharp';
import type {PictureSize} from '@supply/contract/media';
import {tagged} from '../platform/etags';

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

const encode = async (picture: Picture, size: PictureSize) =>
  tagged(await picture.open(SIDES[size]).webp({quality: 85, effort: 2}).toBuffer());

const cacheOf = (size: PictureSize) =>
  new LRUCache<string, ReturnType<typeof tagged>, Picture>({
    max: CACHE_LIMITS[size],
    fetchMethod: (_key, _stale, {context: picture}) => encode(picture, size),
    // A rendering that is pushed out before it ends still has a request waiting for it.
    ignoreFetchAbort: true,
  });

const caches = {list: cacheOf('list'), detail: cacheOf('detail')};

/** Simultaneous requests share one rendering. */
export const render = (picture: Picture, size: PictureSize) =>
  caches[size].forceFetch(picture.key, {context: picture});
