export const METER_SEARCH_FIELDS = { meter: [] } as const;
