import { createContext, useContext } from 'react';

import { useBreakpoint } from '../../hooks/useBreakpoint';

interface Pane {
  /** `list` and `detail` stand side by side. `single` has the whole width. */
  kind: 'single' | 'list' | 'detail';
  /** Replaces the navigator's back action. */
  onBack?: () => void;
}

export const PaneContext = createContext<Pane>({ kind: 'single' });

/** The number of card columns that fit the current pane. */
export function useColumnCount(): 1 | 2 {
  const { kind } = useContext(PaneContext);
  return useBreakpoint() !== 'compact' && kind === 'single' ? 2 : 1;
}
