import { z } from 'zod';

import { createTextSchema } from '../../http/schemas.js';

const MIN_PASSWORD_LENGTH = 10;

/** The ID of a site or a security group. */
export const identifierSchema = z
  .string()
  .regex(/^[\p{L}\d][\p{L}\d_.-]{0,39}$/u, 'Use up to 40 letters, digits, "_", "." or "-".');

export const nameSchema = createTextSchema(200).trim().min(1, 'Must not be empty.');

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    /^[\p{L}\d][\p{L}\d_.@+'-]{0,99}$/u,
    'Use an email address, or up to 100 letters, digits, "_", "." or "-".',
  );

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(1000, 'A password has at most 1,000 characters.');
