export const ROUTE_SEARCH_FIELDS = {} as const;
