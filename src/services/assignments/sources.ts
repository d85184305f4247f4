export const assignmentFetchers = {};
