import {useEffect, useRef} from 'react';
import {Settings, StyleSheet} from 'react-native';
import AppleMap, {Marker, type Region, UrlTile} from 'react-native-maps';
import {type MapViewProps, PinMark} from './map-pin';
import {type Bounds, TILES} from './map-tiles';

const regionOf = ([west, south, east, north]: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const boundsOf = ({latitude, longitude, latitudeDelta, longitudeDelta}: Region): Bounds => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

/** In metres: any closer, and an enlarged tile is a blur. */
const ZOOM_RANGE = {minCenterCoordinateDistance: 6000};

/** iOS. The tiles replace Apple's map. */
export function MapView({frame, pins, onPressPin, onMoved}: MapViewProps) {
  const map = useRef<AppleMap>(null);
  useEffect(() => map.current?.animateToRegion(regionOf(frame), 300), [frame]);
  // AppDelegate registers the folder, whose path changes with each install.
  const folder = `file://${encodeURI(Settings.get('tilesPath'))}`;
  return (
    <AppleMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      cameraZoomRange={ZOOM_RANGE}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={region => onMoved(boundsOf(region))}>
      {/* UrlTile reads files too, and unlike LocalTile it enlarges them. */}
      {TILES.levels.map(({minZoom, maxZoom}, index) => (
        <UrlTile
          key={minZoom}
          urlTemplate={`${folder}/{z}/{x}/{y}.png`}
          tileSize={TILES.tilePixels}
          minimumZ={minZoom}
          maximumNativeZ={maxZoom}
          shouldReplaceMapContent={index === 0}
        />
      ))}
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={{latitude: pin.lat, longitude: pin.lng}}
          zIndex={pin.isSelected ? 1 : 0}
          onPress={() => onPressPin(pin.id)}>
          <PinMark pin={pin} />
        </Marker>
      ))}
    </AppleMap>
  );
}
