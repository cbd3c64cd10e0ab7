import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { REFUSALS } from "../../src/validation/contract";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";
import { changePlan, planChangeSchema } from "./changePlan";
import { planView, questionView } from "./page/planView";
import { show } from "./page/show";
import { emailView } from "./page/signInViews";
import { signInView } from "./signInRoutes";
import { loadStatement } from "./statement";
import { VISIT_COOKIE, visitorOf } from "./visits";

const askingSchema = z.object({ ask: planChangeSchema });

export const servePlan = (scope: FastifyInstance, backend: Backend): void => {
  const { db, now } = backend;

  scope.get("/", async (request, reply) => {
    const visitor = await visitorOf(backend, request.cookies[VISIT_COOKIE]);
    if (!visitor) return show(reply, signInView(request, backend));
    const statement = await loadStatement(db, visitor, now());
    const change = askingSchema.safeParse(request.query).data?.ask;
    const view =
      change && statement.club ? questionView(change, statement.club, now()) : planView(statement);
    return show(reply, view, visitor.language);
  });

  for (const change of planChangeSchema.options) {
    scope.post(`/${change}`, async (request, reply) => {
      const visitor = await visitorOf(backend, request.cookies[VISIT_COOKIE]);
      if (!visitor?.clubId) return show(reply.status(401), emailView("", "expired"));
      try {
        await changePlan(backend, visitor.clubId, change);
      } catch (error) {
        const code = error instanceof Refusal && error.code;
        if (code !== "trialUsed" && code !== "planActive") throw error;
        const view = planView(await loadStatement(db, visitor, now()), code);
        return show(reply.status(REFUSALS[code]), view, visitor.language);
      }
      return reply.redirect("/billing", 303);
    });
  }
};
