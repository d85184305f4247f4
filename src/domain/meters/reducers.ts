export const meterReducers = {};
