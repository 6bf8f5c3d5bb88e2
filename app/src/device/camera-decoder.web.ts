import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';

const WASM_URL: string = require('zxing-wasm/reader/zxing_reader.wasm');
// The library would fetch its decoder from a CDN.
const overrides = {locateFile: () => WASM_URL};

export async function createDecoder() {
  await prepareZXingModule({overrides, fireImmediately: true});
  return new BarcodeDetector({formats: ['ean_13', 'upc_a', 'code_128', 'qr_code']});
}
