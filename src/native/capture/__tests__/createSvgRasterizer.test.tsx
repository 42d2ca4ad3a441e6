import { act, render } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { Circle } from 'react-native-svg';
import { CaptureHost } from '../CaptureHost';
import { CaptureSurface } from '../CaptureSurface';
import { createSvgRasterizer } from '../createSvgRasterizer';

const toDataURL = jest.fn();

async function rasterizeCircle(sizePx) {
  const surface = new CaptureSurface();
  const fileStorage = { writeBase64File: async (_fileName, base64) => `file:///${base64}.png` };
  render(<CaptureHost surface={surface} />);
  const result = createSvgRasterizer(surface, 'android', fileStorage)
    .rasterize(<Circle r={5} />, sizePx)
    .catch(error => error.code);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(60000));
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  toDataURL.mockReset();
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ toDataURL });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('writes the PNG that react-native-svg returns for the requested size', async () => {
  toDataURL.mockImplementation((_tag, size, callback) => callback(`${size.width}x${size.height}`));

  expect(await rasterizeCircle({ width: 1001, height: 647 })).toBe('file:///1001x647.png');
});

it('rejects when the callback has no data', async () => {
  toDataURL.mockImplementation((_tag, _size, callback) => callback());

  expect(await rasterizeCircle({ width: 10, height: 10 })).toBe('encodingFailed');
});

it('times out when the callback never runs', async () => {
  expect(await rasterizeCircle({ width: 10, height: 10 })).toBe('timeout');
});

it('rejects an empty size before it reaches native code', async () => {
  expect(await rasterizeCircle({ width: 0, height: 10 })).toBe('encodingFailed');
  expect(toDataURL).not.toHaveBeenCalled();
});
