import * as z from 'zod';
import { endpoint, ROLES } from '../endpoint';
import { displayNameSchema, profileSchema } from './me';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email().max(254));
const tokenSchema = z.string().min(1).max(200);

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

export const linkRequestSchema = z.object({ email: emailSchema });

export const requestMagicLink = endpoint({
  method: 'POST',
  path: '/auth/magic-link',
  summary: 'E-mail a sign-in link, if the address has an account',
  access: 'public',
  body: linkRequestSchema,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/forgot-password',
  summary: 'E-mail a link that sets a password, if the address has an account',
  access: 'public',
  body: linkRequestSchema,
});

const linkBody = z.object({ token: tokenSchema });
const signingInByLink = linkBody.extend({
  client: clientSchema.default('phone'),
});

const linkSchema = z.object({
  /** An invite creates an account, or adds a role to the one that its address has. */
  use: z.enum(['sign-in', 'reset', 'create-account', 'add-role']),
  email: z.string(),
  displayName: z.string(),
  invite: z.object({ place: z.string(), role: z.enum(ROLES) }).optional(),
});

export const readLink = endpoint({
  method: 'POST',
  path: '/auth/read-link',
  summary: 'Say what an e-mailed link is for, without using it up',
  access: 'public',
  body: linkBody,
  reply: linkSchema,
});

export const redeemLink = endpoint({
  method: 'POST',
  path: '/auth/redeem-link',
  summary: 'Sign in with a sign-in link',
  access: 'public',
  body: signingInByLink,
  reply: sessionSchema,
});

export const SHORTEST_PASSWORD = 10;

export const newPasswordSchema = z.object({
  password: z.string().min(SHORTEST_PASSWORD).max(200),
  displayName: displayNameSchema.optional(),
});

export const setPassword = endpoint({
  method: 'POST',
  path: '/auth/set-password',
  summary: 'Set a password with a first invite or a reset link, and sign in',
  access: 'public',
  body: signingInByLink.extend(newPasswordSchema.shape),
  reply: sessionSchema,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/auth/accept-invite',
  summary: "Add an invite's role to the account that its address already has",
  access: 'public',
  body: linkBody,
  reply: z.object({ membershipId: z.uuid() }),
});

export type Link = z.infer<typeof linkSchema>;
export type Client = z.infer<typeof clientSchema>;
export type Session = z.infer<typeof sessionSchema>;
