export const inventoryFetchers = {};
