import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Replaces react-native-maps, which needs its native module at import. */
export const mapHandle = { animateCamera: jest.fn(), getCamera: jest.fn(), redraw: jest.fn() };

function createView(testID) {
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mapHandle);
    return <View testID={testID} {...props} />;
  };
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = createView('marker');
export const Polyline = createView('line');
export default createView('map');
