import type { FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";
import type { TrialFault } from "../../src/rules/club/clubPlan";
import { REFUSALS } from "../../src/validation/contract";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";
import { changePlan, planChangeSchema } from "./changePlan";
import { billClub } from "./invoices";
import { planView, questionView } from "./page/planView";
import { show } from "./page/show";
import { emailView } from "./page/signInViews";
import { signInView } from "./signInRoutes";
import { type Owner, ownerOfVisit, VISIT_COOKIE } from "./visits";

const askingSchema = z.object({ ask: planChangeSchema });

export const servePlan = (scope: FastifyInstance, backend: Backend): void => {
  const { db, now } = backend;

  const showPlan = async (
    reply: FastifyReply,
    { clubId, language }: Owner,
    fault?: TrialFault,
  ): Promise<FastifyReply> => {
    const club = await billClub(db, clubId, now());
    const invoices = await db
      .selectFrom("invoices")
      .selectAll()
      .where("clubId", "=", clubId)
      .orderBy("periodStart", "desc")
      .execute();
    return show(reply, planView({ club, invoices, now: now(), fault }), language);
  };

  scope.get("/", async (request, reply) => {
    const owner = await ownerOfVisit(backend, request.cookies[VISIT_COOKIE]);
    if (!owner) return show(reply, signInView(request, backend));
    const change = askingSchema.safeParse(request.query).data?.ask;
    return change ? show(reply, questionView(change), owner.language) : showPlan(reply, owner);
  });

  for (const change of planChangeSchema.options) {
    scope.post(`/${change}`, async (request, reply) => {
      const owner = await ownerOfVisit(backend, request.cookies[VISIT_COOKIE]);
      if (!owner) return show(reply.status(401), emailView("", "expired"));
      try {
        await changePlan(backend, owner.clubId, change);
      } catch (error) {
        const code = error instanceof Refusal && error.code;
        if (code !== "trialUsed" && code !== "planActive") throw error;
        return showPlan(reply.status(REFUSALS[code]), owner, code);
      }
      return reply.redirect("/billing", 303);
    });
  }
};
