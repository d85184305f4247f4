import type { ReactElement } from 'react';

import { CountTile } from '../../components/CountTile';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';

interface RowCountTileProps {
  /** `undefined` until the list has loaded. */
  rowCount: number | undefined;
  label: string;
  /** Colors a count above 0. */
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
}

/** A tile that shows the size of a list and selects that list. */
export function RowCountTile({ rowCount, tone, ...tileProps }: RowCountTileProps): ReactElement {
  const { formatNumber } = useFormatter();
  const value = rowCount === undefined ? '–' : formatNumber(rowCount);
  return <CountTile value={value} color={rowCount ? tone : undefined} {...tileProps} />;
}
