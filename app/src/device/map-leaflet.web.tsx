import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {useScheme} from '../context/theme';
import {type MapViewProps, type Pin, PIN_POINTS, PinMark} from './map-pin';
import {type Bounds, DRAWN_BOUNDS, MAX_ZOOM, MIN_ZOOM, TILE_AREAS} from './map-tiles';

const TILE_FILTERS = {
  light: '',
  dark: 'invert(0.9) hue-rotate(180deg) saturate(1.8) brightness(1.3)',
};
const FILL = {position: 'absolute', inset: 0, zIndex: 0, background: 'none'} as const;

const cornersOf = ([west, south, east, north]: Bounds) =>
  L.latLngBounds([south, west], [north, east]);

function createMap(element: HTMLElement) {
  const map = L.map(element, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: cornersOf(DRAWN_BOUNDS),
    maxBoundsViscosity: 1,
    zoomSnap: 0.5,
    zoomControl: false,
    attributionControl: false,
    // Both of these end on a timer, which throws once the map is gone.
    trackResize: false,
    zoomAnimation: false,
  });
  for (const {minZoom, maxZoom, bounds} of TILE_AREAS) {
    L.tileLayer('/app/tiles/{z}/{x}/{y}.png', {
      minZoom,
      maxNativeZoom: maxZoom,
      bounds: cornersOf(bounds),
    }).addTo(map);
  }
  return map;
}

function Marker({map, pin, onPress}: {map: L.Map; pin: Pin; onPress: () => void}) {
  const [holder] = useState(() => document.createElement('div'));
  const press = useEffectEvent(onPress);
  const {lat, lng, isSelected} = pin;
  useEffect(() => {
    const icon = L.divIcon({html: holder, className: '', iconSize: [PIN_POINTS, PIN_POINTS]});
    const marker = L.marker([lat, lng], {icon, keyboard: false, zIndexOffset: isSelected ? 999 : 0})
      .on('click', () => press())
      .addTo(map);
    return () => void marker.remove();
  }, [map, holder, lat, lng, isSelected]);
  return createPortal(<PinMark pin={pin} />, holder);
}

export default function Leaflet({frame, pins, onPressPin, onMoved}: MapViewProps) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const scheme = useScheme();
  const report = useEffectEvent((view: L.LatLngBounds) =>
    onMoved([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()]),
  );

  useEffect(() => {
    const created = createMap(element.current as HTMLElement);
    created.on('moveend', () => report(created.getBounds()));
    // A tab that is out of sight has no size, so the window's own resizes are not enough.
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(created.getContainer());
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);
  useEffect(() => void map?.fitBounds(cornersOf(frame)), [map, frame]);
  useEffect(
    () => map?.getPane('tilePane')?.style.setProperty('filter', TILE_FILTERS[scheme]),
    [map, scheme],
  );

  return (
    <>
      <div ref={element} role="group" aria-label="Map of stores" style={FILL} />
      {map &&
        pins.map(pin => (
          <Marker key={pin.id} map={map} pin={pin} onPress={() => onPressPin(pin.id)} />
        ))}
    </>
  );
}
