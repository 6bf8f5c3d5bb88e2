import type * as Phone from './location';
import {ROUGH_FIX} from './location-options';

export const readPosition: typeof Phone.readPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      ROUGH_FIX,
    ),
  );
