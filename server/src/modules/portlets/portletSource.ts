import type { GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { Portlet } from './schemas.js';

type ContentOf<Variant> = Variant extends Portlet ? Pick<Variant, 'type' | 'payload'> : never;

export type PortletContent = ContentOf<Portlet>;

/** Computes a portlet from the records. Rows of `start_center_portlets` refer to it by `name`. */
export interface PortletSource {
  name: string;
  grant: GrantRequirement;
  compute(context: UserContext, target: number | null): Promise<PortletContent>;
}
