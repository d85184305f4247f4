export const ROUTE_SEARCH_FIELDS = { route: ['routeId', 'description'], inspection: [] } as const;
