import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { LIMITS } from "../../src/validation/basics";
import { REFUSALS } from "../../src/validation/contract";
import { explainInvalid } from "./explain";
import { Outage } from "./outage";
import { Refusal } from "./refusal";

const MESSAGE_LENGTH = 500;

/** What Fastify itself turns away: a body that is too large, malformed or against its schema. */
const asRefusal = (error: FastifyError): Refusal | undefined => {
  const { statusCode = 500, validation, validationContext = "request" } = error;
  if (statusCode >= 500) return undefined;
  if (statusCode === 413) {
    return new Refusal("tooLarge", {}, `A request can be at most ${LIMITS.requestBytes} bytes`);
  }
  const message = validation ? explainInvalid(validation, validationContext) : error.message;
  return new Refusal("invalid", {}, message.slice(0, MESSAGE_LENGTH));
};

export const answerError = (
  error: FastifyError | Refusal | Outage,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const refusal = error instanceof Refusal ? error : asRefusal(error);
  if (refusal) {
    const { code, message, details } = refusal;
    reply.status(REFUSALS[code]).send({ code, message, details });
    return;
  }
  request.log.error({ req: request, err: error }, "Request failed");
  if (error instanceof Outage) {
    reply.status(503).send({ code: error.code, message: error.message, details: {} });
  } else {
    reply.status(500).send({ message: "The server failed" });
  }
};
