import type {Point} from '@supply/contract/distance';
import manifest from '../../public/tiles/tiles.json';

export type Bounds = [west: number, south: number, east: number, north: number];

interface Level {
  minZoom: number;
  maxZoom: number;
  areas: Bounds[];
}

/** Levels run from coarse to fine. Each is laid over the one before and enlarged past its `maxZoom`. */
export const TILES = manifest as {attribution: string; tilePixels: number; levels: Level[]};

export const TILE_AREAS = TILES.levels.flatMap(({areas, ...zooms}) =>
  areas.map(bounds => ({...zooms, bounds})),
);

/** A tile's side on the screen, in points. Zooms here count in tiles of this size. */
export const TILE_POINTS = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = Math.max(...TILES.levels.map(level => level.maxZoom)) + 3;

const edges = (side: 0 | 1 | 2 | 3) => TILE_AREAS.map(area => area.bounds[side]);

/** The map cannot be dragged out of this. */
export const DRAWN_BOUNDS: Bounds = [
  Math.min(...edges(0)),
  Math.min(...edges(1)),
  Math.max(...edges(2)),
  Math.max(...edges(3)),
];

export const contains = ([west, south, east, north]: Bounds, {lat, lng}: Point) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const finestZoomAt = (point: Point) =>
  Math.max(
    MIN_ZOOM,
    ...TILE_AREAS.filter(area => contains(area.bounds, point)).map(area => area.maxZoom),
  );
