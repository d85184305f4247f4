export const assetPresentations = {};
