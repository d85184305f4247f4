import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { SelectField } from '../../../components/forms/SelectField';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { FAILURE_CODE_TYPES, useFailureCodes } from './useFailureCodes';

interface FailureFieldsProps {
  report: Schemas['FailureReport'];
  onChange: (report: Schemas['FailureReport']) => void;
}

export function FailureFields({ report, onChange }: FailureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { listCodes, describeCode } = useFailureCodes();
  const [openType, setOpenType] = useState<Schemas['FailureCode']['type'] | null>(null);

  return (
    <>
      {FAILURE_CODE_TYPES.map((type) => {
        const code = report[`${type}Code`];
        return (
          <SelectField
            key={type}
            label={t(`workOrders.failure.${type}`)}
            valueText={code && describeCode(type, code)}
            onPress={() => setOpenType(type)}
          />
        );
      })}
      {openType && (
        <OptionSheet
          isOpen
          title={t(`workOrders.failure.${openType}`)}
          options={[
            { value: null, label: t('workOrders.failure.none') },
            ...listCodes(openType).map(({ code, description }) => ({
              value: code,
              label: description,
            })),
          ]}
          selectedValue={report[`${openType}Code`]}
          onSelect={(code) => onChange({ ...report, [`${openType}Code`]: code })}
          onClose={() => setOpenType(null)}
        />
      )}
    </>
  );
}
