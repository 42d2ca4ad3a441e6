import type { ReactElement } from 'react';
import App from '../../App';
import { createPreviewServices } from './createPreviewServices';
import './device.css';
import { readDeviceState, saveDeviceState } from './deviceState';
import { parseScenario } from './scenario';

const FONT_WEIGHTS = [400, 500, 600, 700, 800, 900];

/** The app, filling the window, on the fakes that the URL selects. */
export async function createPreviewApp(): Promise<ReactElement> {
  const scenario = parseScenario(new URLSearchParams(location.search));
  const services = createPreviewServices(scenario, readDeviceState());
  window.fakes = services;
  window.dispatchEvent(new Event('fakesready'));
  window.addEventListener('pagehide', () => saveDeviceState(services, scenario));
  await Promise.all(FONT_WEIGHTS.map(weight => document.fonts.load(`${weight} 1em Roboto`)));
  performance.mark('app-launch');
  return <App services={services} />;
}
