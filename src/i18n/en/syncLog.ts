export const syncLog = {} as const;
