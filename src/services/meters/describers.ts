export const meterDescribers = {};
