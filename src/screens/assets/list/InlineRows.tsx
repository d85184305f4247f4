import { Fragment, type ReactElement } from 'react';

import { PageLoader } from '../../../components/lists/PageLoader';
import type { PagedListResult } from '../../../hooks/usePagedList';

interface InlineRowsProps<Item> {
  list: PagedListResult<Item>;
  renderRow: (item: Item) => ReactElement;
}

/** A paged list inside other scrolling content, where a button loads each further page. */
export function InlineRows<Item extends { id: string }>({
  list,
  renderRow,
}: InlineRowsProps<Item>): ReactElement {
  if (!list.data) {
    const hasFailed = list.error !== null;
    const loadPage = (): void => void list.refresh();
    return <PageLoader edge={{ hasMore: true, isLoading: !hasFailed, hasFailed, loadPage }} />;
  }
  return (
    <>
      <PageLoader edge={list.previous} />
      {list.data.map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      <PageLoader edge={list.next} />
    </>
  );
}
