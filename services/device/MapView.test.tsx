import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { googleMaps } from './MapView';

const mockFitToCoordinates = jest.fn();

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: false } } },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMapView, PROVIDER_GOOGLE: 'google' };
});

const PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function buildMap(north, onLoaded = jest.fn()) {
  const bounds = { south: -34, west: 150, north, east: 151 };
  return <googleMaps.MapView isInteractive bounds={bounds} padding={PADDING} onLoaded={onLoaded} />;
}

beforeEach(() => mockFitToCoordinates.mockClear());

test('has an API key only on a platform that was built with one', () => {
  expect(googleMaps.hasApiKey).toBe(Platform.OS === 'android');
});

test("reports when the Google provider's tiles have loaded", () => {
  const onLoaded = jest.fn();
  render(buildMap(-33, onLoaded));
  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  expect(screen.getByTestId('native-map')).toHaveProp('provider', 'google');
  expect(onLoaded).toHaveBeenCalledTimes(1);
});

test('follows bounds until the user moves the map', () => {
  render(buildMap(-33));
  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  screen.rerender(buildMap(-32));
  fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {}, { isGesture: true });
  screen.rerender(buildMap(-31));
  expect(mockFitToCoordinates.mock.calls.map(([corners]) => corners[1].latitude)).toEqual([
    -33, -32,
  ]);
});
