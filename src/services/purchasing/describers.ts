export const purchasingDescribers = {};
