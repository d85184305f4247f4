export const assignmentReducers = {};
