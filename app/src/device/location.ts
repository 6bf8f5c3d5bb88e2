import Geolocation from '@react-native-community/geolocation';
import type {Point} from '@supply/contract/distance';
import {ROUGH_FIX} from './location-options';

/** One position, for an app that already has the permission. */
export function readPosition() {
  // The library turns background updates on unless told not to.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise<Point>((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      ROUGH_FIX,
    ),
  );
}
