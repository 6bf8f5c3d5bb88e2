import {lazy, Suspense} from 'react';
import type {MapViewProps} from './map-pin';

// Should Leaflet fail to load, the list of stores still does the job.
const Leaflet = lazy(() => import('./map-leaflet.web').catch(() => ({default: () => <></>})));

export const MapView = (props: MapViewProps) => (
  <Suspense>
    <Leaflet {...props} />
  </Suspense>
);
