import {
  Camera,
  Map as LibreMap,
  Marker,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import {type MapViewProps, PinMark} from './map-pin';
import {DRAWN_BOUNDS, MAX_ZOOM, MIN_ZOOM, TILE_AREAS, TILE_POINTS} from './map-tiles';

const STYLE: StyleSpecification = {
  version: 8,
  sources: Object.fromEntries(
    TILE_AREAS.map(({minZoom, maxZoom, bounds}, index) => [
      `area-${index}`,
      {
        type: 'raster',
        tiles: ['asset://tiles/{z}/{x}/{y}.png'],
        tileSize: TILE_POINTS,
        minzoom: minZoom,
        maxzoom: maxZoom,
        bounds,
      },
    ]),
  ),
  layers: TILE_AREAS.map((_area, index) => ({
    id: `area-${index}`,
    type: 'raster',
    source: `area-${index}`,
  })),
};

/** MapLibre, because react-native-maps cannot start on Android without a Google key. */
export function MapView({frame, pins, onPressPin, onMoved}: MapViewProps) {
  return (
    <LibreMap
      mapStyle={STYLE}
      // A surface would ignore the card's round corners and the screen's transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({nativeEvent}) => onMoved(nativeEvent.bounds)}>
      {/* Its camera counts in tiles of 512 points, one zoom less. */}
      <Camera
        initialViewState={{bounds: frame}}
        bounds={frame}
        easing="ease"
        duration={300}
        maxBounds={DRAWN_BOUNDS}
        minZoom={MIN_ZOOM - 1}
        maxZoom={MAX_ZOOM - 1}
      />
      {pins.map(pin => (
        <Marker key={pin.id} lngLat={[pin.lng, pin.lat]} onPress={() => onPressPin(pin.id)}>
          <PinMark pin={pin} />
        </Marker>
      ))}
    </LibreMap>
  );
}
