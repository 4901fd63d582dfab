import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../mail/mailer';

type CaughtMail = Mail & { links: string[] };

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtpCatcher(port = 0) {
  const unread: CaughtMail[] = [];
  const arrivals = new EventEmitter();
  let refusal: Error | null = null;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(refusal),
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await simpleParser(stream);
      const links = text.match(/\w+:\/\/\S+/g) ?? [];
      unread.push(
        ...envelope.rcptTo.map(({ address }) => ({
          to: address,
          subject,
          text,
          links,
        })),
      );
      arrivals.emit('mail');
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    unread,
    /** Waits for the oldest unread mail to an address, and takes it. */
    async next(to: string) {
      for (;;) {
        const index = unread.findIndex(mail => mail.to === to);
        if (index >= 0) return unread.splice(index, 1)[0];
        await once(arrivals, 'mail');
      }
    },
    /** Answers each recipient with this SMTP code, until it is set to null. */
    refuseWith(responseCode: number | null, text = 'Refused') {
      refusal = responseCode
        ? Object.assign(new Error(text), { responseCode })
        : null;
    },
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
