export const assetDescribers = {};
