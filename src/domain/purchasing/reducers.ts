export const purchasingReducers = {};
