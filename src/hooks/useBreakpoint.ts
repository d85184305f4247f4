import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../constants/theme';

/** `compact` has one column, `medium` two columns of cards, `expanded` a rail and two panes. */
type Breakpoint = 'compact' | 'medium' | 'expanded';

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.expanded) return 'expanded';
  return width >= breakpoints.medium ? 'medium' : 'compact';
}
