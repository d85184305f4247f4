import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column, Row } from '../layout/Flex';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** A short note at the end of the label's line, such as "Last 500 h" or "Optional". */
  hint?: string;
  error?: string;
}

/** Gives a control its label, hint and error. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" canWrap>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
