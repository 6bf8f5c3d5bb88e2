import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';

const WASM_URL: string = require('zxing-wasm/reader/zxing_reader.wasm');
// The library would fetch its decoder from a CDN.
const overrides = {locateFile: () => WASM_URL};

const SIDE = 720;
/** Pixels to each side: several bars wide, so that the mean lies between ink and paper. */
const NEIGHBOURS = 60;
const DARK_BELOW_MEAN = 0.98;

/**
 * Blackens each pixel that is darker than its neighbours in the row. The library takes one threshold
 * for a whole row, and so misses faint bars under glare, or a dim label beside something bright.
 */
function evenOutLight(image: ImageData) {
  const {data, width, height} = image;
  const sums = new Uint32Array(width + 1);
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width * 4, (y + 1) * width * 4);
    // Green stands for brightness.
    for (let x = 0; x < width; x++) {
      sums[x + 1] = sums[x]! + row[x * 4 + 1]!;
    }
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - NEIGHBOURS);
      const to = Math.min(width, x + NEIGHBOURS + 1);
      const mean = (sums[to]! - sums[from]!) / (to - from);
      const shade = row[x * 4 + 1]! < mean * DARK_BELOW_MEAN ? 0 : 255;
      row[x * 4] = row[x * 4 + 1] = row[x * 4 + 2] = shade;
    }
  }
  return image;
}

/** Returns a function that reads the codes in a video's current frame. */
export async function createDecoder(video: HTMLVideoElement) {
  await prepareZXingModule({overrides, fireImmediately: true});
  const detector = new BarcodeDetector({formats: ['ean_13', 'upc_a', 'code_128', 'qr_code']});
  const canvas = new OffscreenCanvas(SIDE, SIDE).getContext('2d', {willReadFrequently: true})!;

  function middleOfFrame() {
    const {videoWidth, videoHeight} = video;
    const side = Math.min(videoWidth, videoHeight);
    const [left, top] = [(videoWidth - side) / 2, (videoHeight - side) / 2];
    canvas.drawImage(video, left, top, side, side, 0, 0, SIDE, SIDE);
    return canvas.getImageData(0, 0, SIDE, SIDE);
  }

  return async () => {
    const plain = await detector.detect(video);
    const codes = plain.length > 0 ? plain : await detector.detect(evenOutLight(middleOfFrame()));
    return codes.map(({rawValue}) => rawValue);
  };
}
