import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'code-128', 'qr-code'];

export const useCodeOutput = (onCodes: (codes: string[]) => void) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => onCodes(barcodes.flatMap(({rawValue}) => rawValue ?? [])),
    // The failure is one frame's, and the next frame follows.
    onError: () => {},
  });
