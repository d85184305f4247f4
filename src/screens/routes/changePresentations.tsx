export const routePresentations = {};
