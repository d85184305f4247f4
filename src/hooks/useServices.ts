import { createContext, use } from 'react';

import type { Services } from '../services/createServices';
import type { UserServices } from '../services/createUserServices';

export const ServicesContext = createContext<Services | null>(null);

/** Provided around the signed-in screens only, so they never see a signed-out state. */
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (!userServices) throw new Error('useUserServices was called outside UserServicesContext');
  return userServices;
}
