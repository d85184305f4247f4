import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Children, type ReactElement, type ReactNode } from 'react';

import type { spacing } from '../../constants/theme';
import { Column, Row } from './Flex';

interface GridProps {
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays out `children` in columns of equal width. A child with `flexGrow` fills its row's height. */
export function Grid({ columnCount, gap = 'sm', children }: GridProps): ReactElement {
  return (
    <Column gap={gap}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {cells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
