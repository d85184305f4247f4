export const inventoryPresentations = {};
