import {StyleSheet} from 'react-native';
import {Camera as VisionCamera} from 'react-native-vision-camera';
import {useCodeOutput} from './camera-output';

export interface CameraProps {
  /** Called again and again while codes are in view. */
  onCodes: (codes: string[]) => void;
  /** There is no camera, or it would not start. */
  onFailure: () => void;
}

/** Fills its parent and reads EAN-13, UPC-A, Code 128 and QR while mounted. Needs the camera permission. */
export function Camera({onCodes, onFailure}: CameraProps) {
  const output = useCodeOutput(onCodes);
  return (
    <VisionCamera
      isActive
      device="back"
      outputs={[output]}
      onError={onFailure}
      // Android's default surface ignores the transforms of a screen transition.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
