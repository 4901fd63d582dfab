import { errorSchema } from '@chalkweek/contract/api/common';
import type { Endpoint, ReplyOf, Role } from '@chalkweek/contract/endpoint';
import { LIMITS } from '@chalkweek/contract/limits';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import * as z from 'zod';
import type { Services } from '../services';
import { authenticate, type SignedIn } from '../sessions/authenticate';
import {
  authorise,
  type Grant,
  refuseForeignIds,
  SCOPE_KEYS,
  type ScopedSchool,
} from './access';

export type Member = SignedIn &
  Pick<Grant, 'roles' | 'teacherId' | 'teacherSince'>;

type Inputs<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: z.output<E[Part]>;
};

type SchoolOf<Path> = Path extends `${string}:orgId${infer Rest}`
  ? Rest extends `${string}:schoolId${string}`
    ? ScopedSchool
    : undefined
  : ScopedSchool;

type Access<E extends Endpoint> = E['access'] extends readonly Role[]
  ? { caller: Member; school: SchoolOf<E['path']> }
  : { caller: E['access'] extends 'public' ? undefined : SignedIn };

/** What a handler is given: the services, its checked input, and who calls about which school. */
export type Call<E extends Endpoint> = Services &
  Inputs<E> &
  Access<E> & { request: FastifyRequest; reply: FastifyReply };

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function roleRule({ access, path, query }: Endpoint) {
  if (typeof access === 'string') return undefined;
  const inPath = SCOPE_KEYS.find(key => path.split('/').includes(`:${key}`));
  const key =
    inPath ??
    SCOPE_KEYS.find(
      name => query instanceof z.ZodObject && name in query.shape,
    );
  if (!key)
    throw new Error(
      `${path} needs one of ${SCOPE_KEYS.join(', ')} in its path or query`,
    );
  return { admitted: access, key, part: inPath ? 'params' : 'query' } as const;
}

const schemaOf = ({
  summary,
  access,
  params,
  query,
  body,
  reply,
}: Endpoint) => ({
  summary,
  description: `Access: ${[access].flat().join(', ')}`,
  security: access === 'public' ? [] : [{ session: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: {
    ...(reply ? { 200: reply } : { 204: z.undefined() }),
    '4xx': errorSchema,
  },
});

/** Serves an endpoint: checks who calls, validates the input and the reply, and documents it. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E>) => Promise<ReplyOf<E>>,
  options: Pick<
    RouteShorthandOptions,
    'config' | 'preHandler' | 'bodyLimit'
  > = {},
) {
  const { services } = app;
  const rule = roleRule(endpoint);
  const admissions = new WeakMap<
    FastifyRequest,
    { user: SignedIn; grant?: Grant }
  >();

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    ...(endpoint.takesFile && { bodyLimit: LIMITS.fileBytes }),
    ...options,
    config: { ...options.config, endpoint },

    // Before the body is read, so that a stranger cannot make the server parse one.
    async onRequest(request) {
      if (endpoint.access === 'public') return;
      const user = await authenticate(services, request.headers.authorization);
      const grant =
        rule &&
        (await authorise(services.db, user.userId, rule, request[rule.part]));
      admissions.set(request, { user, grant });
    },

    async handler(request, reply) {
      const { params, query, body } = request;
      const { user, grant } = admissions.get(request) ?? {};
      if (rule && grant) {
        for (const part of ['params', 'query', 'body'] as const) {
          const checked = part === rule.part ? rule.key : undefined;
          await refuseForeignIds(services.db, grant, request[part], checked);
        }
      }
      const caller = user && {
        ...user,
        roles: grant?.roles,
        teacherId: grant?.teacherId,
        teacherSince: grant?.teacherSince,
      };
      const call = {
        ...services,
        params,
        query,
        body,
        caller,
        school: grant?.school,
        request,
        reply,
      };
      // The checks above and the schema make it so, which the compiler cannot follow.
      const answer = await handler(call as unknown as Call<E>);
      return endpoint.reply ? answer : reply.code(204).send();
    },
  });
}
