import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Swipe left to remove. The row must also offer a visible button for it. */
export function SwipeRow({onRemove, children}: {onRemove: () => void; children: ReactNode}) {
  // In a browser a swipe also presses the row under it.
  if (Platform.OS === 'web') {
    return children;
  }
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _drag, {close}) => (
        <Touchable
          aria-hidden
          onPress={() => {
            close();
            onRemove();
          }}
          className="ml-2 w-20 items-center justify-center rounded-2xl bg-bad-fill">
          <Icon name="trash-outline" tone="on-fill" size={24} />
        </Touchable>
      )}>
      {children}
    </Swipeable>
  );
}
