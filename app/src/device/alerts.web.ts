import {showToast} from '../utils/toasts';
import type * as Phone from './alerts';

let openOrder: ((orderId: string) => void) | undefined;

export const enableAlerts: typeof Phone.enableAlerts = async onTap => {
  openOrder = onTap;
};

/** The page polls only while it is in view, so a toast reaches the user without asking for a permission. */
export const raiseAlert: typeof Phone.raiseAlert = async ({title, orderId}) =>
  showToast(title, 'brand', {label: 'View', onPress: () => openOrder?.(orderId)});

export const disableAlerts: typeof Phone.disableAlerts = async () => {
  openOrder = undefined;
};
