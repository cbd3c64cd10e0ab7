import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { LIMITS } from "../../src/validation/basics";
import { REFUSALS } from "../../src/validation/contract";
import { Refusal } from "./refusal";

const asRefusal = (error: FastifyError | Refusal): Refusal | undefined => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal("tooLarge", {}, `A request can be at most ${LIMITS.requestBytes} bytes`);
  }
  const fromClient = error.statusCode !== undefined && error.statusCode < 500;
  return fromClient ? new Refusal("invalid", {}, error.message.slice(0, 500)) : undefined;
};

export const answerError = (
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const refusal = asRefusal(error);
  if (refusal) {
    const { code, message, details } = refusal;
    reply.status(REFUSALS[code]).send({ code, message, details });
  } else {
    request.log.error({ err: error }, "Request failed");
    reply.status(500).send({ message: "The server failed" });
  }
};
