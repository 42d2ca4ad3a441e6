import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { CaptureHost } from './src/native/capture/CaptureHost';
import { CaptureSurface } from './src/native/capture/CaptureSurface';
import { createNativeServices } from './src/native/createNativeServices';

const mapSurface = new CaptureSurface();
const svgSurface = new CaptureSurface();
const services = createNativeServices(mapSurface, svgSurface);

function Root() {
  return (
    <>
      <CaptureHost surface={mapSurface} />
      <CaptureHost surface={svgSurface} />
      <App services={services} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
