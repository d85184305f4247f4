export const offlineData = {} as const;
