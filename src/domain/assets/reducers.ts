export const assetReducers = {};
