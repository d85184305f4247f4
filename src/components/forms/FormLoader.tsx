import type { ReactElement } from 'react';

import type { ReadResult } from '../../hooks/useRead';
import { useFirstValue } from '../../hooks/useRetainedValue';
import { Screen } from '../layout/Screen';
import { ReadFallback } from '../ReadFallback';

interface FormLoaderProps<Data> {
  title: string;
  read: ReadResult<Data>;
  renderForm: (data: Data) => ReactElement;
}

/**
 * Gives a form the first data that loads. Its rowstamp is then the one that the user saw, and the
 * form stays mounted when a mode switch restarts `read`.
 */
export function FormLoader<Data>({ title, read, renderForm }: FormLoaderProps<Data>): ReactElement {
  const firstData = useFirstValue(read.data);
  if (firstData) return renderForm(firstData);
  return (
    <Screen title={title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
