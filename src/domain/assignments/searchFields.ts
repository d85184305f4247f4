export const ASSIGNMENT_SEARCH_FIELDS = { crewMember: [] } as const;
