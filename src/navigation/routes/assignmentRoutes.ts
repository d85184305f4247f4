import type { RouteScreens } from '../types';

export type AssignmentParamList = Record<never, never>;

export const assignmentRoutes: RouteScreens<AssignmentParamList> = {};
