export const device = { confirmDate: 'Done' } as const;
