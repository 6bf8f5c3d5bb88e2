import {mkdirSync, symlinkSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {scratchFolder} from '../../../testing/command';
import {serverForFile} from '../../../testing/server-for-file';
import {CATEGORY_WORDS, categoryPictureUrl} from './category-picture';

const server = await serverForFile();
const {path: dataDir, remove} = scratchFolder();
server.ctx.settings.dataDir = dataDir;
mkdirSync(join(dataDir, 'media/pens'), {recursive: true});
afterAll(remove);

const writePhoto = (path, width, height, orientation = 1) =>
  sharp({create: {width, height, channels: 3, background: 'red'}})
    .withMetadata({orientation})
    .toFile(join(dataDir, path));

const get = (path, headers = {}) => fetch(server.url + path, {headers});
const imageAt = async path => sharp(Buffer.from(await (await get(path)).arrayBuffer()));

async function sizeAt(path) {
  const {format, width, height} = await (await imageAt(path)).metadata();
  return `${format} ${width}x${height}`;
}

test('a photo is served upright in both sizes, without sign-in, and never enlarged', async () => {
  await writePhoto('media/pens/gel pen.jpg', 2000, 1000, 6);
  await writePhoto('media/tiny.png', 100, 50);
  expect(await sizeAt('/media/pens/gel%20pen.jpg?size=list')).toBe('webp 120x240');
  expect(await sizeAt('/media/pens/gel%20pen.jpg?size=detail')).toBe('webp 360x720');
  expect(await sizeAt('/media/tiny.png')).toBe('webp 100x50');
  expect((await get('/media/tiny.png?size=9000')).status).toBe(400);
});

test('a picture is cacheable, and a replaced file is served anew', async () => {
  await writePhoto('media/changing.png', 60, 60);
  const {headers} = await get('/media/changing.png');
  expect(headers.get('cache-control')).toMatch(/^public, max-age=86400/);
  const known = {'if-none-match': headers.get('etag')};
  expect((await get('/media/changing.png', known)).status).toBe(304);
  await writePhoto('media/changing.png', 200, 80);
  expect((await get('/media/changing.png', known)).status).toBe(200);
  expect(await sizeAt('/media/changing.png')).toBe('webp 200x80');
});

test('nothing but pictures inside the media folder is served, and no refusal is cached', async () => {
  await writePhoto('private.png', 10, 10);
  mkdirSync(join(dataDir, 'media-old'));
  await writePhoto('media-old/private.png', 10, 10);
  symlinkSync(join(dataDir, 'private.png'), join(dataDir, 'media/link.png'));
  writeFileSync(join(dataDir, 'media/broken.png'), 'not a picture');
  writeFileSync(join(dataDir, 'media/notes.txt'), 'notes');
  for (const path of [
    '..%2Fprivate.png',
    '..%2Fmedia-old%2Fprivate.png',
    encodeURIComponent(join(dataDir, 'private.png')),
    'link.png',
    'broken.png',
    'notes.txt',
    'pens',
    'missing.png',
    `${'x'.repeat(400)}.png`,
    'drawings/unicorn',
    'drawings/pen/constructor',
  ]) {
    const {status, headers} = await get(`/media/${path}`);
    expect([path, status, headers.get('cache-control')]).toEqual([path, 404, 'no-store']);
  }
  expect((await get('/media/a%00.png')).status).toBe(400);
});

test('a drawing takes the color in its address', async () => {
  const centerOf = async color => {
    const image = await imageAt(`/media/drawings/ink/${color}?size=list`);
    const [red, , blue] = await image
      .extract({left: 120, top: 130, width: 1, height: 1})
      .raw()
      .toBuffer();
    return red > blue ? 'warm' : 'cool';
  };
  expect([await centerOf('yellow'), await centerOf('cyan')]).toEqual(['warm', 'cool']);
});

test('every drawing that a category can get is there, at the size asked for', async () => {
  for (const name of [...Object.keys(CATEGORY_WORDS), 'box']) {
    expect(await sizeAt(`/media/drawings/${name}?size=list`)).toBe('webp 240x240');
  }
});

test.each([
  ['Ink & Toner', 'ink-set'],
  ['Ink & Toner > Ink', 'ink'],
  ['Ink & Toner > Toner', 'toner'],
  ['Ink & Toner > Drums', 'drum'],
  ['Paper > Printer Paper', 'ream'],
  ['Cleaning > Paper Towels', 'paper-towels'],
  ['Technology > Storage & Memory', 'usb-drive'],
  ['Office Supplies > Storage', 'storage-box'],
  ['Technology > Other', 'laptop'],
  ['Breakroom > Drinks', 'water'],
  ['Автозапчасти', 'box'],
])('a product in %s without a picture is drawn as: %s', (category, drawing) => {
  expect(categoryPictureUrl(category)).toBe(`/media/drawings/${drawing}`);
});
