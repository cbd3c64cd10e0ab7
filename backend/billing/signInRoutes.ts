import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { codeSchema, emailSchema } from "../../src/validation/forms/accountInput";
import { REFUSALS } from "../../src/validation/contract";
import { redeemCode, sendCode } from "../accounts/codes";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";
import { browserLanguage, show } from "./page/show";
import { codeView, emailView } from "./page/signInViews";
import { beginVisit, endVisit, VISIT_COOKIE, VISIT_SECONDS } from "./visits";

const typedSchema = z.object({ email: z.string().catch(""), code: z.string().catch("") });

export const serveSignIn = (scope: FastifyInstance, backend: Backend): void => {
  const { delivery } = backend.mailer;

  scope.post("/code", async (request, reply) => {
    const typed = typedSchema.parse(request.body);
    const email = emailSchema.safeParse(typed.email).data;
    if (!email) return show(reply.status(400), emailView(typed.email, "email"));
    try {
      await sendCode(backend, { email, address: request.ip }, browserLanguage(reply));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "tooManyCodes")) throw error;
      return show(reply.status(REFUSALS.tooManyCodes), emailView(email, error.code));
    }
    return show(reply, codeView(email, delivery));
  });

  scope.post("/sign-in", async (request, reply) => {
    const typed = typedSchema.parse(request.body);
    const email = emailSchema.safeParse(typed.email).data;
    if (!email) return show(reply.status(400), emailView(typed.email, "email"));
    try {
      await redeemCode(backend, email, codeSchema.catch("").parse(typed.code));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(reply.status(REFUSALS.wrongCode), codeView(email, delivery, "wrongCode"));
    }
    const secret = await beginVisit(backend, email);
    if (!secret) return show(reply.status(403), emailView(email, "notOwner"));
    return reply
      .setCookie(VISIT_COOKIE, secret, { maxAge: VISIT_SECONDS })
      .redirect("/billing", 303);
  });

  scope.post("/sign-out", async (request, reply) => {
    await endVisit(backend, request.cookies[VISIT_COOKIE]);
    return reply.clearCookie(VISIT_COOKIE, { path: "/billing" }).redirect("/billing", 303);
  });
};
