export const assignmentPresentations = {};
