import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { codeSchema, emailSchema } from "../../src/validation/forms/accountInput";
import { REFUSALS } from "../../src/validation/contract";
import { CODE_LIFETIME_MS } from "../../src/validation/contract/accounts";
import { redeemCode, sendCode } from "../accounts/codes";
import type { Backend } from "../backend";
import { Outage } from "../http/outage";
import { Refusal } from "../http/refusal";
import type { View } from "./page/frame";
import { browserLanguage, show } from "./page/show";
import { codeView, emailView } from "./page/signInViews";
import { beginVisit, endVisit, VISIT_COOKIE, VISIT_SECONDS } from "./visits";

const typedSchema = z.object({ email: z.string().catch(""), code: z.string().catch("") });

/** Holds the email that a code went to, for as long as the code lasts. */
const EMAIL_COOKIE = "billingEmail";

const awaitCode = (reply: FastifyReply, email: string): FastifyReply =>
  reply.setCookie(EMAIL_COOKIE, email, { maxAge: CODE_LIFETIME_MS / 1000 });

const stepSchema = z.object({ step: z.enum(["email", "earlier", "wrongCode", "tooManyCodes"]) });

/** The forms redirect here, so that a reload neither asks for a code nor uses up a try. */
export const signInView = ({ cookies, query }: FastifyRequest, { mailer }: Backend): View => {
  const email = emailSchema.safeParse(cookies[EMAIL_COOKIE]).data;
  const step = stepSchema.safeParse(query).data?.step;
  return email && step !== "email" ? codeView(email, mailer.delivery, step) : emailView();
};

export const serveSignIn = (scope: FastifyInstance, backend: Backend): void => {
  scope.post("/code", async (request, reply) => {
    const typed = typedSchema.parse(request.body);
    const email = emailSchema.safeParse(typed.email).data;
    if (!email) return show(reply.status(400), emailView(typed.email, "email"));
    try {
      const { earlier } = await sendCode(
        backend,
        { email, address: request.ip },
        browserLanguage(reply),
      );
      return awaitCode(reply, email).redirect(earlier ? "/billing?step=earlier" : "/billing", 303);
    } catch (error) {
      const code = (error instanceof Refusal || error instanceof Outage) && error.code;
      if (code !== "tooManyCodes" && code !== "mailFailed") throw error;
      if (code === "mailFailed") request.log.error({ err: error }, "Request failed");
      return show(reply.status(REFUSALS[code]), emailView(email, code));
    }
  });

  scope.post("/sign-in", async (request, reply) => {
    const typed = typedSchema.parse(request.body);
    const email = emailSchema.safeParse(typed.email).data;
    if (!email) return show(reply.status(400), emailView(typed.email, "email"));
    try {
      await redeemCode(
        backend,
        { email, address: request.ip },
        codeSchema.catch("").parse(typed.code),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return awaitCode(reply, email).redirect(`/billing?step=${error.code}`, 303);
    }
    reply.clearCookie(EMAIL_COOKIE, { path: "/billing" });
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
