import type { Schemas } from '../../../api/types';
import { useRecord } from '../../../hooks/useRecord';

type FailureCode = Schemas['FailureCode'];

export const FAILURE_CODE_TYPES = ['problem', 'cause', 'remedy'] as const;

interface FailureCodes {
  listCodes: (type: FailureCode['type']) => FailureCode[];
  describeCode: (type: FailureCode['type'], code: string) => string;
}

export function useFailureCodes(): FailureCodes {
  const failureCodes = useRecord('reference', 'reference').data?.failureCodes ?? [];
  const listCodes: FailureCodes['listCodes'] = (type) =>
    failureCodes.filter((entry) => entry.type === type);
  return {
    listCodes,
    describeCode: (type, code) =>
      listCodes(type).find((entry) => entry.code === code)?.description ?? code,
  };
}
