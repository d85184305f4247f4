import { useMemo } from 'react';

import { useProfile } from './useProfile';

/** Returns a function that formats an amount in the site's currency: "$1,250.50". */
export function useMoneyFormatter(): (amount: number) => string {
  const { currency } = useProfile().site;
  return useMemo(() => {
    const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
    return (amount) => numberFormat.format(amount);
  }, [currency]);
}
