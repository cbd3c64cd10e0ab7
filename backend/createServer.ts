import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { LIMITS } from "../src/validation/basics";
import type { Backend } from "./backend";
import { answerError } from "./http/answerError";
import { Refusal } from "./http/refusal";
import { routeOn } from "./http/route";
import { resources } from "./resources";

export const createServer = async (backend: Backend): Promise<FastifyInstance> => {
  const server = Fastify({ bodyLimit: LIMITS.requestBytes, logger: { level: "warn" } });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => {
    throw new Refusal("notFound");
  });
  const route = routeOn(server, backend);
  for (const resource of resources) resource({ ...backend, server, route });
  return server;
};
