import {showToast} from '../utils/toasts';
import type * as Phone from './permissions';

const NAMES: Record<Phone.Permission, PermissionName> = {
  camera: 'camera',
  location: 'geolocation',
  notifications: 'notifications',
};

// A browser prompts for the camera and the location only when they are used.
const PROMPTS: Record<Phone.Permission, () => Promise<boolean>> = {
  async camera() {
    const stream = await navigator.mediaDevices.getUserMedia({video: true});
    stream.getTracks().forEach(track => track.stop());
    return true;
  },
  location: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== error.PERMISSION_DENIED),
        // The clock starts once the prompt is answered, and only the answer is wanted.
        {timeout: 1},
      ),
    ),
  notifications: async () => (await Notification.requestPermission()) === 'granted',
};

export const hasPermission: typeof Phone.hasPermission = permission =>
  navigator.permissions.query({name: NAMES[permission]}).then(
    ({state}) => state === 'granted',
    () => false,
  );

export const askPermission: typeof Phone.askPermission = async permission =>
  (await hasPermission(permission)) || PROMPTS[permission]().catch(() => false);

/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings: typeof Phone.openSettings = permission =>
  showToast(
    `Open the site settings beside the browser's address bar and allow ${permission}.`,
    'brand',
  );
