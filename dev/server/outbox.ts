import type { FastifyInstance } from 'fastify';
import type { Mail, Mailer } from '../../server/mail/mailer';

export const OUTBOX_PATH = '/dev/outbox';

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const mailHtml = ({ to, subject, text }: Mail) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)}</p>
    <pre>${escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>')}</pre>
  </article>`;

const pageHtml = (mails: Mail[]) => `<!doctype html>
  <html lang="en-GB">
  <title>Chalkweek outbox</title>
  <style>
    body { font-family: system-ui; max-width: 48rem; margin: 2rem auto; }
    article { border-top: 1px solid #e2e8f0; }
    pre { white-space: pre-wrap; overflow-wrap: anywhere; }
  </style>
  <h1>Outbox</h1>
  ${mails.map(mailHtml).join('') || '<p>No mail has been sent yet.</p>'}`;

/** Stands in for the mail server: each mail is printed, and listed on a page. */
export function createOutbox(print: (text: string) => void) {
  const newestFirst: Mail[] = [];
  const mailer: Mailer = {
    async send(mail) {
      newestFirst.unshift(mail);
      print(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
    },
  };
  return {
    mailer,
    servePage(app: FastifyInstance) {
      app.get(OUTBOX_PATH, async (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(pageHtml(newestFirst)),
      );
    },
  };
}
