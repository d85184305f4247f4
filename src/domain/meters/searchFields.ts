export const METER_SEARCH_FIELDS = {} as const;
