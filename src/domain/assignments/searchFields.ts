export const ASSIGNMENT_SEARCH_FIELDS = {} as const;
