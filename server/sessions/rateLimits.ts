import { linkRequestSchema } from '@chalkweek/contract/api/auth';
import { t } from '@chalkweek/contract/words';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';
import { hashToken } from './secrets';

const network = (request: FastifyRequest) => normalizeIP(request.ip);
const address = (request: FastifyRequest) =>
  linkRequestSchema.parse(request.body).email;

/**
 * Attempts allowed in 15 minutes. A whole school shares one network. The limit
 * on a network and an address together keeps one stranger from locking a user out.
 */
const LIMITS = {
  wrongPasswords: [
    { per: [network], max: 1000 },
    { per: [network, address], max: 10 },
    { per: [address], max: 50 },
  ],
  linkRequests: [
    { per: [network], max: 300 },
    { per: [address], max: 5 },
  ],
};

/** For calls whose body has an `email`. They count alike whether or not it has an account. */
export function limiterFor(app: FastifyInstance, name: keyof typeof LIMITS) {
  const counters = LIMITS[name].map(({ per, max }) =>
    app.createRateLimit({
      max,
      timeWindow: '15 minutes',
      keyGenerator: request =>
        hashToken([name, ...per.map(part => part(request))].join(' ')),
    }),
  );
  return {
    /** Counts an attempt, and refuses one too many. */
    async count(reply: FastifyReply) {
      for (const counter of counters) {
        const count = await counter(reply.request);
        if (count.isAllowed || !count.isExceeded) continue;
        reply.header('retry-after', count.ttlInSeconds);
        const minutes = Math.ceil(count.ttlInSeconds / 60);
        throw new Refusal(429, {
          reason: t('accounts.refused.tooMany', { count: minutes }),
        });
      }
    },
    async refund({ request }: FastifyReply) {
      for (const counter of counters) await counter(request, { refund: true });
    },
  };
}
