import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {askPermission, hasPermission} from '../../device/permissions';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);

export const useIsInForeground = () =>
  useSyncExternalStore(subscribe, () => focusManager.isFocused());

type Access = 'asking' | 'granted' | 'refused' | 'failed';

/** Asks once, and looks again when the user comes back from the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<Access>('asking');
  useEffect(() => {
    if (access === 'asking') {
      askPermission('camera').then(
        isGranted => setAccess(isGranted ? 'granted' : 'refused'),
        () => setAccess('failed'),
      );
    } else if (access !== 'granted') {
      // Android's prompt itself leaves the foreground, so asking here would never end.
      return focusManager.subscribe(async isInForeground => {
        if (isInForeground && (await hasPermission('camera'))) {
          setAccess('granted');
        }
      });
    }
  }, [access]);
  return {access, fail: () => setAccess('failed'), retry: () => setAccess('asking')};
}
