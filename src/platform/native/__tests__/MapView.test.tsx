import { fireEvent, render, screen } from '@testing-library/react-native';

import type { MapViewProps } from '../../platformAdapters';
import { MapView } from '../MapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const REGION = { lat: 45.5, lon: -122.6, latDelta: 0.01, lonDelta: 0.02 };
const NATIVE_REGION = {
  latitude: 45.5,
  longitude: -122.6,
  latitudeDelta: 0.01,
  longitudeDelta: 0.02,
};
const PIN = {
  id: 'P-102',
  lat: 45.5,
  lon: -122.6,
  tone: 'info',
  accessibilityLabel: 'Pump 2',
} as const;

function renderMap(props: Partial<MapViewProps>) {
  render(<MapView initialRegion={REGION} pins={[PIN]} {...props} />);
}

it('opens on the initial region', () => {
  renderMap({});

  expect(screen.root).toHaveProp('initialRegion', NATIVE_REGION);
});

it('reports the region after a pan', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });

  fireEvent(screen.root, 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('reports the ID of a pressed pin', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('Pump 2'));

  expect(onPinPress).toHaveBeenCalledWith('P-102');
});

it('does not report a press on a pin as a press on the background', () => {
  const onBackgroundPress = jest.fn();
  renderMap({ onBackgroundPress });

  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press' } });

  expect(onBackgroundPress).not.toHaveBeenCalled();
});

it('shows the count of a cluster', () => {
  renderMap({ pins: [{ ...PIN, clusterCount: 37 }] });

  expect(screen.getByText('37')).toBeOnTheScreen();
});
