// Redraws the bundled map: node scripts/tiles/draw.mjs
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {ATTRIBUTION, LEVELS} from './coverage.mjs';
import {TILE, tilesOver} from './mercator.mjs';
import {tileSvg} from './tile-svg.mjs';

const FOLDER = fileURLToPath(new URL('../../app/public/tiles', import.meta.url));
/** Two pixels to the point keep names sharp on a phone. */
const TILE_PIXELS = 2 * TILE;

function* everyTile() {
  for (const {minZoom, maxZoom, areas} of LEVELS) {
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      yield* areas.flatMap(area => tilesOver(area, zoom));
    }
  }
}

rmSync(FOLDER, {recursive: true, force: true});
const sizes = new Map();
for (const tile of everyTile()) {
  const column = join(FOLDER, `${tile.zoom}/${tile.x}`);
  const file = join(column, `${tile.y}.png`);
  mkdirSync(column, {recursive: true});
  const {size} = await sharp(Buffer.from(tileSvg(tile, TILE_PIXELS)))
    .png({palette: true, colors: 16, dither: 0, effort: 4, compressionLevel: 9})
    .toFile(file);
  sizes.set(file, size);
}
const manifest = {attribution: ATTRIBUTION, tilePixels: TILE_PIXELS, levels: LEVELS};
writeFileSync(join(FOLDER, 'tiles.json'), `${JSON.stringify(manifest)}\n`);

const megabytes = [...sizes.values()].reduce((sum, size) => sum + size) / 1e6;
console.log(`Drew ${sizes.size} tiles, ${megabytes.toFixed(1)} MB, in ${FOLDER}`);
