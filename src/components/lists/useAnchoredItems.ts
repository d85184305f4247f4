import { useState } from 'react';

import { PAGE_SIZE } from '../../constants/config';
import type { PagedListResult } from '../../hooks/usePagedList';

/** Within the first page, holding the scroll position would hide new rows at the top. */
export const MIN_ANCHORED_ITEM_COUNT = 2 * PAGE_SIZE;

/**
 * Returns the rows for FlashList, which corrects its scroll offset only when the row count changes.
 * Loading one page while dropping another keeps the count, so one more line is then omitted on the
 * side of the dropped page. It returns with that page.
 */
export function useAnchoredItems<Item extends { id: string }>(
  { data: items, next, previous }: PagedListResult<Item>,
  columnCount: number,
): Item[] | undefined {
  const [{ sourceItems, shownItems }, setState] = useState({
    sourceItems: items,
    shownItems: items,
  });
  if (items === sourceItems) return shownItems;

  function selectItems(): Item[] | undefined {
    if (!items || items.length < MIN_ANCHORED_ITEM_COUNT || items.length !== shownItems?.length)
      return items;
    const firstItemOffset = shownItems.findIndex(({ id }) => id === items[0]?.id);
    if (firstItemOffset > 0 && previous.hasMore) return items.slice(columnCount);
    return firstItemOffset < 0 && next.hasMore ? items.slice(0, -columnCount) : items;
  }

  const selectedItems = selectItems();
  setState({ sourceItems: items, shownItems: selectedItems });
  return selectedItems;
}
