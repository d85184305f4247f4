export const purchasingFetchers = {};
