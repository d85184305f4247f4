export const meterPresentations = {};
