import { writeLinkMail } from '../accounts/linkMail';
import type { Payloads } from '../queue/queues';
import type { Services } from '../services';

export async function deliverMail(services: Services, job: Payloads['mail']) {
  const mail = 'purpose' in job ? await writeLinkMail(services, job) : job;
  if (mail) await services.mail.send(mail);
}
