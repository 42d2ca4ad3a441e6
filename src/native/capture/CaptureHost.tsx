import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CaptureSurface } from './CaptureSurface';

interface CaptureHostProps {
  surface: CaptureSurface;
}

/**
 * Render it before the app, which then covers it. It has to be inside the window and opaque,
 * because neither platform draws a view that is off screen or hidden.
 */
export function CaptureHost({ surface }: CaptureHostProps): ReactElement {
  const element = useSyncExternalStore(surface.subscribe, surface.getElement);
  return (
    <View
      style={styles.host}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      {element}
    </View>
  );
}

const styles = StyleSheet.create({
  // Google's logo moves to the right edge in a right-to-left layout.
  host: { position: 'absolute', top: 0, left: 0, direction: 'ltr' },
});
