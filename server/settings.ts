import { availableParallelism } from 'node:os';
import * as z from 'zod';

const count = z.coerce.number().int().min(1);
const spareCores = Math.min(4, Math.max(1, availableParallelism() - 1));

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Set it to an address like ${example}` });

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string(
        'Set it to an address like postgres://user:password@host/chalkweek',
      )
      .regex(/^postgres(ql)?:\/\//),
    PUBLIC_URL: address(/^https?$/, 'https://timetable.example.org'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
    MAIL_FROM: z
      .string('Set it to a sender like Chalkweek <timetable@example.org>')
      .includes('@'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z.string().optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'Set it to a team id like A1B2C3D4E5')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(
        /^([A-F\d]{2}:){31}[A-F\d]{2}$/,
        'Set it to a fingerprint as keytool prints it',
      )
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    GENERATION_RUNS: count.default(4),
    GENERATION_THREADS: count.default(spareCores),
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    /** Where users reach the app, with no closing slash. */
    publicUrl: new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    host: env.HOST,
    port: env.PORT,
    /** Addresses or ranges, between commas, whose X-Forwarded-For is believed. */
    trustedProxies: env.TRUSTED_PROXIES,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprint: env.ANDROID_CERT_SHA256,
    logLevel: env.LOG_LEVEL,
    /** How many schools one worker generates for at once. */
    generationRuns: env.GENERATION_RUNS,
    generationThreads: env.GENERATION_THREADS,
  }));

export type Settings = z.output<typeof environmentSchema>;

export class SettingsError extends Error {}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(given),
  );
  if (data) return data;
  throw new SettingsError(
    error.issues
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('\n'),
  );
}

export const usesHttps = (settings: Settings) =>
  settings.publicUrl.startsWith('https:');
