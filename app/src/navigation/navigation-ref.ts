import {createNavigationContainerRef} from '@react-navigation/native';
import type {TabParams} from './params';

/** For navigating from outside any screen, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<TabParams>();
