import type { FastifyInstance, FastifyReply } from "fastify";
import type { TrialFault } from "../../src/rules/club/clubPlan";
import { REFUSALS } from "../../src/validation/contract";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";
import { changePlan } from "./changePlan";
import { billClub, owedFor } from "./invoices";
import { planView } from "./page/planView";
import { show } from "./page/show";
import { emailView } from "./page/signInViews";
import { withTrialUsed } from "./trial";
import { type Owner, ownerOfVisit, VISIT_COOKIE } from "./visits";

export const servePlan = (scope: FastifyInstance, backend: Backend): void => {
  const { db, now } = backend;

  const showPlan = async (
    reply: FastifyReply,
    { clubId, language }: Owner,
    fault?: TrialFault,
  ): Promise<FastifyReply> => {
    const club = await withTrialUsed(db, await billClub(db, clubId, now()));
    const invoices = await db
      .selectFrom("invoices")
      .selectAll()
      .where(owedFor(club))
      .orderBy("periodStart", "desc")
      .execute();
    return show(reply, planView({ club, invoices, now: now(), fault }), language);
  };

  scope.get("/", async (request, reply) => {
    const owner = await ownerOfVisit(backend, request.cookies[VISIT_COOKIE]);
    return owner ? showPlan(reply, owner) : show(reply, emailView());
  });

  for (const change of ["trial", "subscribe", "cancel"] as const) {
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
