import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { NO_INSETS } from '../../../domain/mercator';
import { GoogleMapView } from '../GoogleMapView';
import { mapHandle } from './reactNativeMaps';

jest.mock('react-native-maps', () => require('./reactNativeMaps'));

const START = { lat: 47, lon: 8 };
const DASHED_LINE = {
  id: 'gap',
  coordinates: [START, { lat: 47.01, lon: 8 }],
  color: '#FFFFFF',
  width: 3,
  isDashed: true,
};
const PHOTO_MARKER = {
  id: 'photo',
  coordinate: START,
  renderContent: onLoad => (
    <Image testID="thumbnail" source={{ uri: 'file:///a.jpg' }} onLoad={onLoad} />
  ),
  contentKey: 'a',
  size: { width: 48, height: 56 },
  anchor: 'bottom',
  accessibilityLabel: 'Photo',
};

const renderMap = props =>
  render(
    <GoogleMapView
      size={{ width: 360, height: 300 }}
      region={{ center: START, mercatorWidth: 0.0001 }}
      lines={[]}
      markers={[]}
      attributionInsets={NO_INSETS}
      isInteractive={false}
      {...props}
    />,
  );

const isTracking = () => screen.getByTestId('marker').props.tracksViewChanges;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stops tracking a marker whose content has no image event', () => {
  renderMap({ markers: [PHOTO_MARKER] });

  act(() => jest.advanceTimersByTime(1000));

  expect(isTracking()).toBe(false);
});

it('tracks a marker again, briefly, when its image loads late', () => {
  renderMap({ markers: [PHOTO_MARKER] });
  act(() => jest.advanceTimersByTime(1000));

  fireEvent(screen.getByTestId('thumbnail'), 'load');
  expect(isTracking()).toBe(true);

  act(() => jest.advanceTimersByTime(1000));
  expect(isTracking()).toBe(false);
});

it('rescales iOS dashes after a zoom', () => {
  renderMap({ lines: [DASHED_LINE] });
  const getDashM = () => screen.getByTestId('line').props.lineDashPattern[0];
  const initialDashM = getDashM();

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { longitudeDelta: 0.018 });

  expect(getDashM()).toBeCloseTo(initialDashM / 2);
});

it('returns a fixed iOS map to its camera after a marker press', () => {
  renderMap({});
  const map = screen.getByTestId('map');

  fireEvent(map, 'markerPress');

  expect(mapHandle.animateCamera).toHaveBeenCalledWith(map.props.camera);
});

it('reports loaded tiles', () => {
  const onTilesLoad = jest.fn();
  renderMap({ onTilesLoad });

  fireEvent(screen.getByTestId('map'), 'mapLoaded');

  expect(onTilesLoad).toHaveBeenCalledTimes(1);
});
