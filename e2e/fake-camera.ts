import {renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {scratchFolder} from '../testing/command';

const [WIDTH, HEIGHT] = [1280, 720];
const BLANK = {create: {width: WIDTH, height: HEIGHT, channels: 3, background: 'white'}};

/** Chromium's fake camera, playing one grey frame. It reads the frame each time that a page starts it. */
export async function fakeCamera() {
  const {path: folder, remove} = scratchFolder();
  const file = join(folder, 'frame.y4m');

  /** Scales a picture (a file or its bytes) to fit the frame. */
  async function pointAt(picture) {
    const luma = await sharp(picture)
      .flatten({background: 'white'})
      .resize(WIDTH, HEIGHT, {fit: 'contain', background: 'white'})
      .greyscale()
      .raw()
      .toBuffer();
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
    writeFileSync(`${file}.new`, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
    // A capture that is ending may still be reading the old file.
    renameSync(`${file}.new`, file);
  }

  await pointAt(BLANK);
  return {
    pointAt,
    browserArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
    remove,
  };
}
