import {View} from 'react-native';
import type * as Phone from './motion';

// In a browser a swipe also presses the row under it, and the libraries are a third of the script.

export const GestureRoot: typeof Phone.GestureRoot = props => (
  <View {...props} className="flex-1" />
);

export const SwipeRow: typeof Phone.SwipeRow = ({children}) => <>{children}</>;

export const SlideIn: typeof Phone.SlideIn = props => <View {...props} />;
