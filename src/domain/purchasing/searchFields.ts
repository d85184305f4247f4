export const PURCHASING_SEARCH_FIELDS = {} as const;
