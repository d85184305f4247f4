export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface ImportOptions {
  path: string;
  site?: string;
  sheet?: string;
  /** `field=column` */
  map?: string[];
  /** `field=value` */
  default?: string[];
  /** `field:cell=value` */
  translate?: string[];
  /** Column headers. */
  ignore?: string[];
  dateOrder?: DateOrder;
  decimal?: DecimalSeparator;
  dryRun?: boolean;
}
