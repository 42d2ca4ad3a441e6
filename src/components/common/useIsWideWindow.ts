import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/layout';

/** True on tablets and on most phones in landscape. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
