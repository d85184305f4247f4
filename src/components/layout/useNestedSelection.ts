import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ListSelection } from './ListDetailLayout';

interface NestedListOpeners {
  /** Navigates to a `ListDetailLayout` of the same rows, with this one selected. */
  openInTwoPanes: (initialSelectedId: string) => void;
  /** Navigates to the row's detail screen, on a window too narrow for two panes. */
  openDetail: (id: string) => void;
}

/** The selection of a list inside a detail screen, which has no room for a pane of its own. */
export function useNestedSelection({
  openInTwoPanes,
  openDetail,
}: NestedListOpeners): ListSelection {
  return { selectedId: null, onOpen: useBreakpoint() === 'expanded' ? openInTwoPanes : openDetail };
}
