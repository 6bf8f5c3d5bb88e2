import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';

interface Props {
  children: ReactNode;
}

export const GestureRoot = (props: Props) => <GestureHandlerRootView {...props} />;

export const SlideIn = (props: Props) => (
  <Animated.View {...props} entering={FadeInUp.duration(150)} />
);

/** Swipe left to remove. The row must also offer a visible button for it. */
export function SwipeRow({onRemove, children}: Props & {onRemove: () => void}) {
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
