import { AssignmentFormScreen } from '../../screens/assignments/AssignmentFormScreen';
import { AssignmentsScreen } from '../../screens/assignments/AssignmentsScreen';
import { CrewMemberScreen } from '../../screens/assignments/CrewMemberScreen';
import type { RouteScreens } from '../types';

export type AssignmentParamList = {
  Assignments: undefined;
  CrewMember: { username: string; date: string };
  /** With `localId`, the form edits that queued change. */
  AssignmentForm: { woId: string; localId?: string };
};

export const assignmentRoutes: RouteScreens<AssignmentParamList> = {
  Assignments: AssignmentsScreen,
  CrewMember: CrewMemberScreen,
  AssignmentForm: AssignmentFormScreen,
};
