import * as z from 'zod';
import { endpoint } from '../endpoint';
import { profileSchema } from './me';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email().max(254));
export const tokenSchema = z.string().min(1).max(200);

/** A browser gets its refresh token as an HttpOnly cookie, and a phone in the body. */
export const clientSchema = z.enum(['web', 'phone']);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string().optional(),
  user: profileSchema,
});

/** A browser sends `{}`, and its cookie is read instead. */
const refreshTokenBody = z.object({ refreshToken: tokenSchema.optional() });

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with an e-mail address and a password',
  access: 'public',
  body: credentialsSchema.extend({ client: clientSchema.default('phone') }),
  reply: sessionSchema,
});

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair of tokens',
  access: 'public',
  body: refreshTokenBody,
  reply: sessionSchema,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the sign-in that a refresh token belongs to',
  access: 'public',
  body: refreshTokenBody,
});

export type Client = z.infer<typeof clientSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
