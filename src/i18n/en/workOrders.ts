export const workOrders = {} as const;
