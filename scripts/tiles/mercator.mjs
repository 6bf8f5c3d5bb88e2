/** A tile's side in points. */
export const TILE = 256;

/** Degrees to the unit square of the Web Mercator world. */
export function project([lng, lat]) {
  const sine = Math.sin((Math.max(Math.min(lat, 85), -85) * Math.PI) / 180);
  return [lng / 360 + 0.5, 0.5 - Math.atanh(sine) / (2 * Math.PI)];
}

export function tilesOver([west, south, east, north], zoom) {
  const tileAt = corner => project(corner).map(share => Math.floor(share * 2 ** zoom));
  const [left, top] = tileAt([west, north]);
  const [right, bottom] = tileAt([east, south]);
  const range = (from, to) => Array.from({length: to - from + 1}, (_unused, step) => from + step);
  return range(left, right).flatMap(x => range(top, bottom).map(y => ({zoom, x, y})));
}

/** Boxes are [left, top, right, bottom]. */
export const overlap = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
