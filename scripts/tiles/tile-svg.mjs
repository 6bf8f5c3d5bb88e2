import {counties, inlandLakes, lakes, neighbours, rivers, states, towns} from './geography.mjs';
import {overlap, TILE} from './mercator.mjs';

const WATER = '#C5DBF5';
const LAND = '#F1F4F9';
const ABROAD = '#E3E8EF';
const COUNTY_LINE = '#CBD5E1';
const STATE_LINE = '#A3B0C4';
const NAME = '#475569';

/** The smallest town that is named, by zoom. */
const MIN_POPULATION = [Infinity, Infinity, 2e6, 1e6, 4e5, 1e5, 4e4, 15e3, 8e3, 3e3, 1e3];
const LABEL_SPACING = 10;

function labelFor({name, population, at}, world) {
  const size = population > 250_000 ? 13 : 10.5;
  const [x, y] = at.map(share => share * world);
  const reach = name.length * size * 0.3 + LABEL_SPACING;
  return {
    name,
    size,
    x,
    y,
    box: [x - reach, y - size - LABEL_SPACING, x + reach, y + LABEL_SPACING],
  };
}

const labelsByZoom = new Map();

/** Placed for the whole world at once, so that a name continues across a tile's edge. */
function labelsAt(zoom) {
  if (!labelsByZoom.has(zoom)) {
    const placed = [];
    for (const town of towns.filter(each => each.population >= (MIN_POPULATION[zoom] ?? 0))) {
      const label = labelFor(town, TILE * 2 ** zoom);
      if (!placed.some(other => overlap(other.box, label.box))) {
        placed.push(label);
      }
    }
    labelsByZoom.set(zoom, placed);
  }
  return labelsByZoom.get(zoom);
}

const escaped = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export function tileSvg({zoom, x, y}, pixels) {
  const world = TILE * 2 ** zoom;
  const [left, top] = [x * TILE, y * TILE];
  const view = [left, top, left + TILE, top + TILE];
  const local = ([u, v]) => [(u * world - left).toFixed(1), (v * world - top).toFixed(1)];
  const outline = shapes =>
    shapes
      .filter(({box}) =>
        overlap(
          view,
          box.map(share => share * world),
        ),
      )
      .map(({points}) => `M${points.map(local).join(' ')}`)
      .join('');
  const fill = (shapes, color) =>
    `<path d="${outline(shapes)}" fill="${color}" fill-rule="evenodd"/>`;
  const stroke = (shapes, color, width) =>
    `<path d="${outline(shapes)}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;

  const names = labelsAt(zoom)
    .filter(({box}) => overlap(view, box))
    .map(label => {
      const text = `x="${label.x - left}" y="${label.y - top - 5}" font-size="${label.size}" font-weight="${label.size > 12 ? 700 : 500}">${escaped(label.name)}</text>`;
      return `<text stroke="${LAND}" stroke-width="3" stroke-linejoin="round" ${text}<text ${text}<circle cx="${label.x - left}" cy="${label.y - top}" r="1.8"/>`;
    });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${TILE} ${TILE}">
    <rect width="${TILE}" height="${TILE}" fill="${WATER}"/>
    ${fill(neighbours, ABROAD)}${fill(lakes, WATER)}${fill(states, LAND)}
    ${zoom >= 7 ? stroke(counties, COUNTY_LINE, 0.7) : ''}
    ${fill(inlandLakes, WATER)}${zoom >= 4 ? stroke(rivers, WATER, zoom / 5) : ''}
    ${stroke(states, STATE_LINE, 0.8)}
    <g fill="${NAME}" font-family="Roboto, sans-serif" text-anchor="middle">${names.join('')}</g>
  </svg>`;
}
