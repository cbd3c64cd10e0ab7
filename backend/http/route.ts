import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import type {
  RestCall,
  RestCallInput,
  RestCallOutput,
} from "../../src/validation/contract/restCall";
import { authorise, type Member, type User } from "../accounts/tokens";
import type { Backend } from "../backend";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The call of the contract that a route serves. Pages have none. */
    call?: RestCall;
  }
}

type CallerOf<C extends RestCall> = C["access"] extends "public"
  ? null
  : C["access"] extends "user"
    ? User
    : Member;

type Handler<C extends RestCall> = (
  input: RestCallInput<C> & { caller: CallerOf<C>; request: FastifyRequest },
) => Promise<RestCallOutput<C>>;

export type Route = <C extends RestCall>(call: C, handler: Handler<C>) => void;

/** A folder of the backend: it serves its calls through `route`, and any pages through `server`. */
export type Resource = (backend: Backend & { route: Route; server: FastifyInstance }) => void;

/** Serves calls of the contract, checking access before the body is even read. */
export const routeOn =
  (server: FastifyInstance, backend: Backend): Route =>
  (call, handler) => {
    const callers = new WeakMap<FastifyRequest, User | null>();
    server.route({
      method: call.method,
      url: call.path,
      config: { call },
      schema: {
        ...(call.params && { params: call.params }),
        ...(call.query && { querystring: call.query }),
        ...(call.body && { body: z.compile(call.body) }),
        response: { 200: call.response },
      },
      onRequest: async (request) => {
        callers.set(request, await authorise(backend, request.headers.authorization, call.access));
      },
      handler: (request) => {
        const { params, query, body } = request;
        const input = { params, query, body, request, caller: callers.get(request) };
        return handler(input as unknown as Parameters<typeof handler>[0]);
      },
    });
  };
