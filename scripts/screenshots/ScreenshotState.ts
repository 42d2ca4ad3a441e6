import type { Page } from 'playwright-core';
import type { ScenarioParams } from '../../dev/preview/scenario';

/** Each file in `states/` exports an array of these as `states`. */
export interface ScreenshotState {
  /** Starts the file name, so it is unique across all files. */
  name: string;
  /** Onboarding is done unless `onboarding` is `firstVisit`. */
  params?: ScenarioParams;
  /** Navigates to the state and waits for its content. It runs at every window size. */
  prepare?: (page: Page) => Promise<unknown>;
  /** A page error whose message contains this text does not fail the capture. */
  expectedError?: string;
}
