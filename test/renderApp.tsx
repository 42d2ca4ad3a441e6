import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import App from '../App';
import type { FakeServiceOptions } from '../dev/createFakeServices';
import { ONBOARDED_VALUES } from '../dev/onboardedValues';
import { DEVICE_SIZES } from '../dev/preview/devices';
import type { Size } from '../src/domain/types';
import { createTestServices, type TestServices } from './createTestServices';

export interface RenderAppOptions extends FakeServiceOptions {
  /** False is a fresh install: onboarding shows and no permission has been requested. */
  isOnboarded?: boolean;
  windowSize?: Size;
  /** Changes the fakes before the app starts. */
  prepare?: (services: TestServices) => void;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Waits for calls to fakes without latency, and for the renders that follow them. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

export function setWindowSize(size: Size) {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach(listener => listener(status)));
  await flushUpdates();
}

/** Renders the real app on fakes, and resolves once it has launched. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { isOnboarded = true, windowSize = DEVICE_SIZES.phone, prepare } = options;
  const services = createTestServices({
    healthPermission: isOnboarded ? 'granted' : 'notRequested',
    mediaAccess: isOnboarded ? 'full' : 'notRequested',
    ...options,
    storedValues: { ...(isOnboarded ? ONBOARDED_VALUES : {}), ...options.storedValues },
  });
  prepare?.(services);

  // Fakes and animations finish on their own schedule, so tests wait with `findBy` and `waitFor`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setWindowSize(windowSize);

  async function launchApp() {
    // A new object stands for a new process, which has a new store.
    render(<App services={{ ...services }} />);
    await flushUpdates();
  }

  /** Ends the process and launches again, with the same stored data and libraries. */
  async function restartApp() {
    screen.unmount();
    services.mediaLibrary.locations.grantedAssetIds.clear();
    await launchApp();
  }

  await launchApp();
  return { services, restartApp };
}
