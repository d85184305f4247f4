import { useState, type ReactElement } from 'react';

import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import type { ReadResult } from '../../../hooks/useRead';

interface FormLoaderProps<Data> {
  title: string;
  read: ReadResult<Data>;
  renderForm: (data: Data) => ReactElement;
}

/** Gives a form the first data that loads, so that its rowstamp is the one that the user saw. */
export function FormLoader<Data>({ title, read, renderForm }: FormLoaderProps<Data>): ReactElement {
  const [firstData, setFirstData] = useState(read.data);
  if (firstData) return renderForm(firstData);
  if (read.data) setFirstData(read.data);
  return (
    <Screen title={title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
