import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Flex';

const COMMON_REASONS = ['outOfService', 'noAccess', 'unsafe', 'calledAway'] as const;
const MAX_REASON_LENGTH = 500;

export function SkipReasonField({
  control,
}: {
  control: Control<{ reason: string }>;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'reason',
    rules: { validate: (reason) => reason.trim() !== '' || t('routes.skip.reasonRequired') },
  });
  const reasons = COMMON_REASONS.map((key) => t(`routes.skip.reasons.${key}`));

  return (
    <>
      <Row canWrap>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      <TextField
        label={t('routes.skip.reason')}
        placeholder={t('routes.skip.reasonPlaceholder')}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        maxLength={MAX_REASON_LENGTH}
      />
    </>
  );
}
