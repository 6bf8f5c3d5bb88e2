import type {ReactNode} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {usePullToRefresh} from '../hooks/use-pull-to-refresh';
import {FloatingCart} from './FloatingCart';

export interface FrameProps {
  /** Stays in view above the scrolling content. */
  top?: ReactNode;
  /** Stays in view below it: the screen's main action. */
  footer?: ReactNode;
  /** Shows the floating cart, and leaves room for it. */
  shopping?: boolean;
  children: ReactNode;
}

export function ScreenFrame({top, footer, shopping, children}: FrameProps) {
  return (
    <View className="flex-1 bg-page">
      {top && <View className="gap-1 px-4 pt-3">{top}</View>}
      <View className="flex-1">
        {children}
        {shopping && <FloatingCart />}
      </View>
      {footer && <View className="gap-2 border-t border-line bg-card px-4 py-3">{footer}</View>}
    </View>
  );
}

export const paddingFor = (shopping?: boolean) => (shopping ? 'px-4 pb-24 pt-3' : 'px-4 pb-6 pt-3');

/** A page that scrolls. For a long list use `ListScreen`. */
export function Screen({
  onRefresh,
  children,
  ...frame
}: FrameProps & {onRefresh?: () => Promise<unknown>}) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        // Lets a keyboard scroll a page that has no control on it.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerClassName={`gap-4 ${paddingFor(frame.shopping)}`}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
