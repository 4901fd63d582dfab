import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Raise this when one of these replies changes shape, so that no app keeps an old one. */
const FORMAT = 1;

/**
 * Answers a poll with 304, and loads nothing, if the caller has this reply.
 * The stamp must change whenever the reply would.
 */
export async function unlessUnchanged<Reply>(
  reply: FastifyReply,
  stamp: unknown,
  load: () => Promise<Reply>,
): Promise<Reply> {
  const etag = `W/"${hash('sha1', JSON.stringify([FORMAT, stamp]), 'base64')}"`;
  if (reply.request.headers['if-none-match'] === etag)
    return reply.header('etag', etag).code(304).send();
  const loaded = await load();
  reply.header('etag', etag);
  return loaded;
}
