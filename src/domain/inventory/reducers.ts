export const inventoryReducers = {};
