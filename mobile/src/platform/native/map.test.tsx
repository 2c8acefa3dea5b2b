import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type React from 'react';
import { Platform, Text } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import type { MapViewProps } from '../map';
import { createNativeMap } from './map';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof React>('react');
  class MockMapView extends Component<React.PropsWithChildren> {
    animateToRegion = mockAnimateToRegion;
    render() {
      return this.props.children;
    }
  }
  const MockMarker = ({ children }: React.PropsWithChildren) => children;
  return { __esModule: true, default: MockMapView, Marker: MockMarker };
});

const { MapView } = createNativeMap();
const REGION = { lat: 50, lng: 14, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = { latitude: 50, longitude: 14, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const PRESS_EVENT = { nativeEvent: { coordinate: { latitude: 50.1, longitude: 14.1 } } };
const MARKER = { id: '1', position: { lat: 51, lng: 15 }, label: 'Pool', content: <Text>P</Text> };
const PROPS: MapViewProps = {
  targetRegion: REGION,
  markers: [],
  palette: {
    land: '#111111',
    road: '#222222',
    park: '#333333',
    water: '#444444',
    label: '#555555',
  },
  colorScheme: 'dark',
  isInteractive: true,
  isAnimated: true,
};

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;
const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;

beforeEach(() => mockAnimateToRegion.mockClear());

test('the map starts at the target region without a move', () => {
  render(<MapView {...PROPS} />);

  act(() => getMapProps().onMapReady());

  expect(getMapProps().initialRegion).toEqual(NATIVE_REGION);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a move waits until the map is ready', () => {
  render(<MapView {...PROPS} />);
  screen.rerender(<MapView {...PROPS} targetRegion={{ ...REGION, lat: 49 }} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  act(() => getMapProps().onMapReady());

  expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 49 }, 350]]);
});

test('a move has no duration when animation is off', () => {
  render(<MapView {...PROPS} />);
  act(() => getMapProps().onMapReady());

  screen.rerender(<MapView {...PROPS} isAnimated={false} targetRegion={{ ...REGION }} />);

  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
});

test('a finished move reports the visible region', () => {
  const onRegionChange = jest.fn();
  render(<MapView {...PROPS} onRegionChange={onRegionChange} />);

  getMapProps().onRegionChangeComplete(NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('a marker shows its content at its position', () => {
  render(<MapView {...PROPS} markers={[MARKER]} />);

  expect(getMarkerProps().coordinate).toEqual({ latitude: 51, longitude: 15 });
  expect(screen.getByText('P')).toBeTruthy();
});

test('a press on the map reports its position', () => {
  const onPress = jest.fn();
  render(<MapView {...PROPS} onPress={onPress} />);

  getMapProps().onPress(PRESS_EVENT);

  expect(onPress).toHaveBeenCalledWith({ lat: 50.1, lng: 14.1 });
});

test('a press on a marker is not also a press on the map', () => {
  const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
  render(
    <MapView {...PROPS} onPress={onPress} markers={[{ ...MARKER, onPress: onMarkerPress }]} />,
  );
  const { onPress: handleMapPress } = getMapProps();

  getMarkerProps().onPress();
  handleMapPress(PRESS_EVENT);

  expect(onMarkerPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test.each([true, false])('Android needs a Google Maps key (key: %s)', (hasGoogleMapsKey) => {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsKey });

  expect(createNativeMap().isAvailable).toBe(Platform.OS === 'ios' || hasGoogleMapsKey);
});
