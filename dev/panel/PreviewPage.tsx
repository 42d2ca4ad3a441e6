import { useState, type ReactElement } from 'react';
import type { PreviewServices } from '../preview/createPreviewServices';
import { DEVICE_SIZES, type DeviceName } from '../preview/devices';
import { clearDeviceState } from '../preview/deviceState';
import { parseScenario } from '../preview/scenario';
import { DeviceFrame } from './DeviceFrame';
import './panel.css';
import { SavedOutputs } from './SavedOutputs';
import { formatIdentifier, ScenarioFields } from './ScenarioFields';

const DEVICE_NAMES = Object.keys(DEVICE_SIZES) as DeviceName[];
const CORNER_RADII = { phone: 46, small: 6, landscape: 46, tablet: 20 };

function buildAppUrl(params: URLSearchParams): string {
  return `?${params}&view=app`;
}

/** The app in a device frame, beside the panel that selects its scenario. */
export function PreviewPage(): ReactElement {
  const [params, setParams] = useState(() => new URLSearchParams(location.search));
  const [launch, setLaunch] = useState({ count: 0, url: buildAppUrl(params) });
  const [appWindow, setAppWindow] = useState<Window | null>(null);
  const [fakes, setFakes] = useState<PreviewServices | null>(null);
  const deviceName = DEVICE_NAMES.find(name => name === params.get('device')) ?? 'phone';

  function replaceParams(nextParams: URLSearchParams): URLSearchParams {
    history.replaceState(null, '', `?${nextParams}`);
    setParams(nextParams);
    return nextParams;
  }

  function setParam(name: string, value: string): URLSearchParams {
    const nextParams = new URLSearchParams(params);
    nextParams.set(name, value);
    return replaceParams(nextParams);
  }

  function launchApp(launchParams: URLSearchParams): void {
    setFakes(null);
    setLaunch({ count: launch.count + 1, url: buildAppUrl(launchParams) });
  }

  /** The network changes under the running app, as on a phone. Other settings restart it. */
  function handleScenarioChange(name: string, value: string): void {
    const nextParams = setParam(name, value);
    if (name === 'network' && fakes) {
      fakes.networkMonitor.setNetworkType(parseScenario(nextParams).network);
    } else {
      launchApp(nextParams);
    }
  }

  function handleReset(): void {
    // This listener runs after the one with which the app's page saves its state.
    appWindow?.addEventListener('pagehide', clearDeviceState);
    launchApp(replaceParams(new URLSearchParams({ device: deviceName })));
  }

  function handleAppWindowLoad(loadedWindow: Window): void {
    setAppWindow(loadedWindow);
    setFakes(loadedWindow.fakes ?? null);
    loadedWindow.addEventListener('fakesready', () => setFakes(loadedWindow.fakes));
  }

  return (
    <div className="page">
      <DeviceFrame
        key={launch.count}
        url={launch.url}
        size={DEVICE_SIZES[deviceName]}
        cornerRadius={CORNER_RADII[deviceName]}
        onLoad={handleAppWindowLoad}
      />
      <aside className="panel">
        <header>
          <h1>Pacepin preview</h1>
          <p>The real app on a simulated phone, with a sample library.</p>
        </header>
        <div className="segments" role="group" aria-label="Device">
          {DEVICE_NAMES.map(name => (
            <button
              key={name}
              aria-pressed={name === deviceName}
              onClick={() => setParam('device', name)}
            >
              {formatIdentifier(name)}
            </button>
          ))}
        </div>
        <div className="actions">
          <button onClick={() => launchApp(params)}>Restart app</button>
          <button onClick={handleReset}>Reset</button>
        </div>
        {fakes && <SavedOutputs mediaLibrary={fakes.mediaLibrary} />}
        <ScenarioFields scenario={parseScenario(params)} onChange={handleScenarioChange} />
        <div className="actions">
          <button onClick={() => fakes?.billing.approvePendingPurchase()}>Approve pending</button>
          <button onClick={() => fakes?.billing.expireSubscription()}>Expire monthly</button>
        </div>
      </aside>
    </div>
  );
}
