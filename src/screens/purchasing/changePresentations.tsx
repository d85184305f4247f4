export const purchasingPresentations = {};
