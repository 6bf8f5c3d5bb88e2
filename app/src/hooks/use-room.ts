import {useWindowDimensions} from 'react-native';
import {textScaleOf} from '../device/text-scale';

const CRAMPED_BELOW = 250;

/** The window's size and the text's. `isCramped` means that text needs a line to itself. */
export function useRoom() {
  const window = useWindowDimensions();
  const fontScale = textScaleOf(window);
  return {...window, fontScale, isCramped: window.width / fontScale < CRAMPED_BELOW};
}
