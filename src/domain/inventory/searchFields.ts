export const INVENTORY_SEARCH_FIELDS = {} as const;
