import {isScannedCode, type ScannedObjectType, useObjectOutput} from 'react-native-vision-camera';

// iOS reads a UPC-A as an EAN-13 with a leading 0. A new array would restart the camera.
const TYPES: ScannedObjectType[] = ['ean-13', 'code-128', 'qr'];

/** iOS decodes by itself. Android has its own file. */
export const useCodeOutput = (onCodes: (codes: string[]) => void) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onCodes(objects.filter(isScannedCode).flatMap(({value}) => value ?? [])),
  });
