import type { GedcomxFeed } from '@kinbough/core/research/gedcomx/document';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { writeAncestry, writePersons, writePersonWithRelatives, writeSources } from './documents';
import { writeHintFeed, writeSearchFeed, type Query } from './feeds';
import type { Population, StandInPerson } from './population';

const DOCUMENT_TYPE = 'application/x-fs-v1+json';
const FEED_TYPE = 'application/x-gedcomx-atom+json';

interface ScriptedReply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

export interface StandInState {
  population: Population;
  /** Clearing it expires every token. */
  accessTokens: Set<string>;
  /** Each answers one coming API request, in order. An undefined entry lets that request through. */
  scriptedReplies: (ScriptedReply | undefined)[];
  /** The path and query of each API request so far. */
  requestUrls: string[];
}

type ApiRequest = FastifyRequest<{ Querystring: Query; Params: { personId?: string } }>;
type Handler = (request: ApiRequest, reply: FastifyReply) => FastifyReply;

function sendError(reply: FastifyReply, code: number): FastifyReply {
  return reply.code(code).send({ errors: [{ code }] });
}

function sendFeed(reply: FastifyReply, feed: GedcomxFeed): FastifyReply {
  return feed.entries?.length ? reply.send(feed) : reply.code(204).send();
}

function getAccessToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /, '') ?? '';
}

export function registerApiRoutes(server: FastifyInstance, state: StandInState): void {
  function addRoute(path: string, mediaType: string, handleRequest: Handler): void {
    server.get(path, async (request: ApiRequest, reply) =>
      request.headers.accept === mediaType
        ? handleRequest(request, reply.type(mediaType))
        : sendError(reply, 406),
    );
  }

  function addPersonRoute(
    path: string,
    mediaType: string,
    handlePerson: (person: StandInPerson, query: Query, reply: FastifyReply) => FastifyReply,
  ): void {
    addRoute(path, mediaType, ({ params, query }, reply) => {
      const personId = params.personId ?? query.person ?? '';
      const { survivorIds, deletedIds, persons } = state.population;
      const survivorId = survivorIds.get(personId);
      if (survivorId) {
        reply.header('X-Entity-Forwarded-Id', survivorId);
        return reply.redirect(`/platform/tree/persons/${survivorId}`, 301);
      }
      if (deletedIds.has(personId)) return sendError(reply, 410);
      const person = persons.get(personId);
      return person ? handlePerson(person, query, reply) : sendError(reply, 404);
    });
  }

  server.addHook('onRequest', async (request, reply) => {
    state.requestUrls.push(request.url);
    const scripted = state.scriptedReplies.shift();
    if (scripted) {
      const { status, headers = {}, body } = scripted;
      return reply.code(status).headers(headers).send(body);
    }
    return state.accessTokens.has(getAccessToken(request)) ? undefined : sendError(reply, 401);
  });

  server.post('/logout', async (request, reply) => {
    state.accessTokens.delete(getAccessToken(request));
    return reply.code(204).send();
  });

  addRoute('/users/current', DOCUMENT_TYPE, (_request, reply) =>
    reply.send({ users: [{ displayName: 'Test Researcher' }] }),
  );

  addRoute('/tree/search', FEED_TYPE, ({ query }, reply) =>
    query.q !== undefined || Number(query.count) > 100 || Number(query.offset) > 4999
      ? sendError(reply, 400)
      : sendFeed(reply, writeSearchFeed(state.population, query)),
  );

  addRoute('/tree/persons', DOCUMENT_TYPE, ({ query }, reply) => {
    const ids = query.pids?.split(',') ?? [];
    if (ids.length === 0 || ids.length > 200) return sendError(reply, 400);
    return reply.send(writePersons(state.population.getPersons(ids)));
  });

  addPersonRoute('/tree/persons/:personId', DOCUMENT_TYPE, (person, { relatives }, reply) =>
    reply.send(
      relatives === 'true'
        ? writePersonWithRelatives(state.population, person)
        : writePersons([person]),
    ),
  );

  addPersonRoute('/tree/persons/:personId/sources', DOCUMENT_TYPE, (person, _query, reply) =>
    person.sources ? reply.send(writeSources(person)) : reply.code(204).send(),
  );

  addPersonRoute('/tree/persons/:personId/matches', FEED_TYPE, (person, { collection }, reply) =>
    sendFeed(reply, collection === 'records' ? writeHintFeed(person) : {}),
  );

  addPersonRoute('/tree/ancestry', DOCUMENT_TYPE, (person, query, reply) => {
    const generationCount = Number(query.generations ?? 3);
    if (!(generationCount >= 1 && generationCount <= 8)) return sendError(reply, 400);
    return reply.send(
      writeAncestry(state.population, person, {
        generationCount,
        hasPersonDetails: query.personDetails === 'true',
        hasMarriageDetails: query.marriageDetails === 'true',
      }),
    );
  });
}
