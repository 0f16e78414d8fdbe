import { useWindowDimensions } from 'react-native';

const LARGE_TYPE_FONT_SCALE = 1.3;

/** Whether the phone's text size calls for a layout with fewer things side by side. */
export function useIsLargeType() {
  return useWindowDimensions().fontScale > LARGE_TYPE_FONT_SCALE;
}
