import { useIsLargeType } from '../hooks/useIsLargeType';
import { AppText } from './AppText';

/** A large style at twice its size breaks ordinary words, so large type scales a smaller one. */
const LARGE_TYPE_VARIANTS = { tabTitle: 'subtitle', title: 'subtitle', subtitle: 'header' };

/** The main heading of a screen. `variant` is a key of LARGE_TYPE_VARIANTS. */
export function Title({ variant = 'title', ...textProps }) {
  const isLargeType = useIsLargeType();
  return (
    <AppText
      role="heading"
      variant={isLargeType ? LARGE_TYPE_VARIANTS[variant] : variant}
      {...textProps}
    />
  );
}
