import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Flex';

interface ClearableFieldProps {
  label: string;
  field: { value: string | null; onChange: (value: null) => void };
  children: ReactNode;
}

/** Puts a Clear button beside a chooser while it has a value. */
export function ClearableField({ label, field, children }: ClearableFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" align="flex-end">
      <Column isFlexible>{children}</Column>
      {field.value !== null && (
        <IconButton
          icon={X}
          color="muted"
          label={t('workOrders.form.clear', { label })}
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}
