export const routeReducers = {};
