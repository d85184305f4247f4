export const routeFetchers = {};
