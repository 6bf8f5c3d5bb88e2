export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS = Math.PI / 180;

/** In a straight line over the globe. */
export function milesBetween(a: Point, b: Point) {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(Math.sqrt(chord), 1));
}

export const nearestFirst = <Place extends Point>(places: readonly Place[], origin: Point) =>
  places
    .map(place => ({place, miles: milesBetween(origin, place)}))
    .sort((a, b) => a.miles - b.miles);

export const formatMiles = (miles: number) =>
  `${miles < 100 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
