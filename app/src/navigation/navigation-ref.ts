import {createNavigationContainerRef} from '@react-navigation/native';
import type {TabParams} from './params';

/** For navigating from outside any screen, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<TabParams>();

export function openOrder(id: string) {
  const open = () =>
    navigationRef.navigate('OrdersTab', {screen: 'Order', params: {id}, initial: false});
  if (navigationRef.isReady()) {
    open();
  } else {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting();
      open();
    });
  }
}
