export const routeDescribers = {};
