jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  return {
    __esModule: true,
    default: class extends Component {
      animateToRegion() {}
      render() {
        return this.props.children;
      }
    },
    Marker: 'Marker',
    UrlTile: 'UrlTile',
  };
});

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: {get: () => '/Supply.app/tiles'},
}));

// The phone is in downtown Minneapolis, beside the first of the fixture stores.
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  getCurrentPosition: jest.fn(found => found({coords: {latitude: 44.98, longitude: -93.27}})),
}));
