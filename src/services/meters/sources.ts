export const meterFetchers = {};
