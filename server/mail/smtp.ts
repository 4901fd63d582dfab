import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

// Well under the queue's expiry, after which another worker would send it too.
const TIMEOUT_MS = 20_000;

const recipientRefusedForGood = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550),
  // 5.7.x, as in "relay access denied", is about us, and passes once the operator has seen to it.
  response: z.string().refine(text => !/^\d+[ -]5\.7\./.test(text)),
});

export function smtpMailer(settings: Settings, log: Logger): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
          from: settings.mailFrom,
          to: { name: '', address: to },
          subject,
          text,
        });
      } catch (err) {
        if (!recipientRefusedForGood.safeParse(err).success) throw err;
        log.warn({ err }, 'The mail server refused a recipient');
      }
    },
  };
}
