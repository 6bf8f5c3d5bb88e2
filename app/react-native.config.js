module.exports = {
  dependencies: {
    // react-native-maps cannot start on Android without a Google key, so Android draws with MapLibre.
    'react-native-maps': {platforms: {android: null}},
    '@maplibre/maplibre-react-native': {platforms: {ios: null}},
    // iOS decodes barcodes by itself.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
