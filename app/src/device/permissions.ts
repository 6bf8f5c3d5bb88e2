import {Platform} from 'react-native';
import * as System from 'react-native-permissions';

export type Permission = 'camera' | 'location' | 'notifications';

const {ANDROID, IOS} = System.PERMISSIONS;

// Android offers "precise" and "approximate" only when asked for both. Either will do.
const SYSTEM_NAMES =
  Platform.OS === 'android'
    ? {
        camera: [ANDROID.CAMERA],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      }
    : {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]};

const isAnyGranted = (statuses: System.PermissionStatus[]) =>
  statuses.includes(System.RESULTS.GRANTED);

/** Never prompts. */
export const hasPermission = async (permission: Permission) =>
  isAnyGranted(
    permission === 'notifications'
      ? [(await System.checkNotifications()).status]
      : Object.values(await System.checkMultiple(SYSTEM_NAMES[permission])),
  );

/** Prompts if the system still may. True when granted. */
export const askPermission = async (permission: Permission) =>
  isAnyGranted(
    permission === 'notifications'
      ? [(await System.requestNotifications(['alert', 'sound'])).status]
      : Object.values(await System.requestMultiple(SYSTEM_NAMES[permission])),
  );

/** Shows where a refused permission can be granted. */
export function openSettings(permission: Permission) {
  void System.openSettings(permission === 'notifications' ? 'notifications' : 'application');
}
