export const assignmentDescribers = {};
