import type * as z from 'zod';

export const ROLES = ['org_admin', 'school_admin', 'teacher'] as const;
export type Role = (typeof ROLES)[number];

/** One API call, declared once for the server's route and the app's client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Roles are those held in the school or organisation that the call is about. */
  access: 'public' | 'signed-in' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body may be as large as `LIMITS.fileBytes`. */
  takesFile?: true;
  /** Left out where the answer is 204. */
  reply?: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declared: E): E => declared;

export type InputOf<E extends Endpoint> = {
  -readonly [Part in keyof E & ('params' | 'query' | 'body')]: z.input<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;
