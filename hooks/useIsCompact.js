import { useWindowDimensions } from 'react-native';
import { useIsLargeType } from './useIsLargeType';

const COMPACT_WINDOW_HEIGHT = 700;

/** Whether a short window or large type leaves no room for decoration above the content. */
export function useIsCompact() {
  const { height } = useWindowDimensions();
  const isLargeType = useIsLargeType();
  return isLargeType || height < COMPACT_WINDOW_HEIGHT;
}
