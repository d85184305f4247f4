export const sync = {
  picker: {
    title: 'Choose a work order',
    search: 'Search by number or title',
    emptyTitle: 'No open work orders',
    emptyAdvice: 'Search by number to find a completed one.',
  },
} as const;
