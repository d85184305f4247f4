export const inventoryDescribers = {};
