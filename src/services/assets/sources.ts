export const assetFetchers = {};
