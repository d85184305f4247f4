import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import type { RouteScreens } from '../types';

export type AccountParamList = { ChangePassword: undefined };

export const accountRoutes: RouteScreens<AccountParamList> = {
  ChangePassword: ChangePasswordScreen,
};
