import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { LIMITS } from "../src/validation/basics";
import type { Backend } from "./backend";
import { answerError } from "./http/answerError";
import { addHeaders } from "./http/headers";
import { addOpenApi } from "./http/openApi";
import { Refusal } from "./http/refusal";
import { routeOn } from "./http/route";
import { withClubQuota } from "./limits/clubQuota";
import { resources } from "./resources";

const REQUEST_TIMEOUT_MS = 60_000;

export const createServer = async (backend: Backend): Promise<FastifyInstance> => {
  const server = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Every plugin is local, so a slow start only means a busy machine.
    pluginTimeout: 0,
    trustProxy: backend.config.trustedProxies,
    frameworkErrors: answerError,
    // Headers and bodies are never logged. PostgreSQL quotes a row's values in these two fields.
    logger: { level: backend.config.logLevel, redact: ["err.detail", "err.where"] },
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => {
    throw new Refusal("notFound", {}, "No such route. /openapi.json lists them.");
  });
  await addHeaders(server);
  await addOpenApi(server);
  const route = withClubQuota(routeOn(server, backend), backend);
  for (const resource of resources) resource({ ...backend, server, route });
  return server;
};
