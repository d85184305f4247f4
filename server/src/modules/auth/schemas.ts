import { z } from '@hono/zod-openapi';

import { createTextSchema, instantSchema } from '../../http/schemas.js';
import { newPasswordSchema } from '../administration/schemas.js';
import { GRANTS, SECURITY_APPS } from './grants.js';

export const credentialsSchema = z
  .object({ username: createTextSchema(100).trim().toLowerCase(), password: z.string().max(1000) })
  .openapi('Credentials');
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: credentialsSchema.shape.password, newPassword: newPasswordSchema })
  .openapi('PasswordChange');
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

const profileShape = {
  expiresAt: instantSchema,
  securityApps: z.array(z.enum(SECURITY_APPS).openapi('SecurityApp')),
  siteId: z.string(),
  user: z.object({ id: z.uuid(), username: z.string(), displayName: z.string() }).openapi('User'),
  site: z
    .object({
      siteId: z.string(),
      name: z.string(),
      timeZone: z.string(),
      currency: z.string(),
      allowsNegativeBalances: z.boolean(),
    })
    .openapi('Site'),
  grants: z.array(z.enum(GRANTS).openapi('Grant')),
};

export const sessionProfileSchema = z.object(profileShape).openapi('SessionProfile');
export type SessionProfile = z.infer<typeof sessionProfileSchema>;

export const sessionSchema = z
  .object({
    token: z.string(),
    mustChangePassword: z
      .boolean()
      .describe('If set, the token can only change the password or log out'),
    ...profileShape,
  })
  .openapi('Session');
export type Session = z.infer<typeof sessionSchema>;
