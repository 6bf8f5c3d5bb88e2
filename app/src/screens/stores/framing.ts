import type {Point} from '@supply/contract/distance';
import {type Bounds, contains, finestZoomAt} from '../../device/map-tiles';

/** Keeps pins clear of the map's edges. */
const MARGIN = 1.4;
/** How many pins fit across the map and down it without hiding each other. */
const PINS_ACROSS = 13;
const PINS_DOWN = 7;

/** Shows all the points, from no closer than the tiles there can bear. */
export function frameAround(points: [Point, ...Point[]]): Bounds {
  const leastWidth = 360 / 2 ** Math.min(finestZoomAt(points[0]) + 2, 11);
  const reach = (values: number[], least: number) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const half = Math.max((high - low) * MARGIN, least) / 2;
    return [(low + high) / 2 - half, (low + high) / 2 + half] as const;
  };
  const [west, east] = reach(
    points.map(point => point.lng),
    leastWidth,
  );
  const [south, north] = reach(
    points.map(point => point.lat),
    leastWidth / 3,
  );
  return [west, south, east, north];
}

/** The points in view, less any that an earlier one would cover, so a thousand stores stay light. */
export function spreadOut<Each extends Point>(points: readonly Each[], view: Bounds) {
  const [west, south, east, north] = view;
  const covers = (a: Point, b: Point) =>
    Math.abs(a.lng - b.lng) < (east - west) / PINS_ACROSS &&
    Math.abs(a.lat - b.lat) < (north - south) / PINS_DOWN;
  const shown: Each[] = [];
  for (const point of points) {
    if (contains(view, point) && !shown.some(other => covers(other, point))) {
      shown.push(point);
    }
  }
  return shown;
}
