import type { ComponentClass } from 'react';
import type { EmitterSubscription, ViewProps } from 'react-native';

/** Views with no fixed height, such as a sheet's content, get this share of the window's. */
const FLEXIBLE_HEIGHT_FRACTION = 0.5;

/**
 * Jest has no layout engine. The returned class calls `onLayout` after mounting and after a window
 * resize, with the numeric size in its style, else a size taken from the window.
 */
export function withLayoutEvents(BaseView: ComponentClass<ViewProps>) {
  return class extends BaseView {
    resizeSubscription?: EmitterSubscription;

    componentDidMount() {
      if (this.props.onLayout) {
        const { Dimensions } = require('react-native');
        this.resizeSubscription = Dimensions.addEventListener('change', () => this.emitLayout());
        this.emitLayout();
      }
    }

    componentWillUnmount() {
      this.resizeSubscription?.remove();
    }

    emitLayout() {
      const { Dimensions, StyleSheet } = require('react-native');
      const windowSize = Dimensions.get('window');
      const style = StyleSheet.flatten(this.props.style) ?? {};
      const fillsParent = style.flex > 0 || style.height === '100%';
      const flexibleHeight = windowSize.height * (fillsParent ? 1 : FLEXIBLE_HEIGHT_FRACTION);
      const layout = {
        x: 0,
        y: 0,
        width: typeof style.width === 'number' ? style.width : windowSize.width,
        height: typeof style.height === 'number' ? style.height : flexibleHeight,
      };
      this.props.onLayout?.({ nativeEvent: { layout }, persist() {} } as never);
    }
  };
}
