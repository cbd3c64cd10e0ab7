import {
  firstInvoiceAt,
  isRunningOut,
  paymentDeadline,
  PLAN_CENTS_PER_MONTH,
  planNotes,
  renews,
  TRIAL_DAYS,
  type TrialFault,
  trialRefusal,
} from "../../../src/rules/club/clubPlan";
import { planStatusAt } from "../../../src/rules/club/paidAccess";
import type { ClubRow } from "../../db/tables/clubs";
import type { PlanChange } from "../changePlan";
import type { Statement } from "../statement";
import { daysIn, euros } from "./formats";
import { alert, form, type View, type Viewer } from "./frame";
import { html, type Markup } from "./html";
import { invoiceList } from "./invoiceList";

const labelOf = ({ t }: Viewer, change: PlanChange): string =>
  t(`billing.${change}`, { days: TRIAL_DAYS });

/** A button that only opens the change's question. */
const offer = (viewer: Viewer, change: PlanChange): Markup =>
  html`<form action="/billing">
    <button name="ask" value="${change}">${labelOf(viewer, change)}</button>
  </form>`;

/** What subscribing now makes due, and when. */
const terms = (viewer: Viewer, club: ClubRow, now: number): Markup => {
  const { t } = viewer;
  const days = daysIn(viewer, club.timezone);
  const at = firstInvoiceAt(club, now);
  return html`<p>
      ${t(at > now ? "billing.terms.later" : "billing.terms.now", {
        price: euros(viewer, PLAN_CENTS_PER_MONTH),
        day: days.format(at),
        deadline: days.format(paymentDeadline(at)),
      })}
    </p>
    ${!trialRefusal(club, now) && html`<p>${t("billing.terms.trialUnused")}</p>`}`;
};

export const questionView =
  (change: PlanChange, club: ClubRow, now: number): View =>
  (viewer) => {
    const { t } = viewer;
    const price = euros(viewer, PLAN_CENTS_PER_MONTH);
    return html`<p>${t(`billing.questions.${change}`, { price })}</p>
      ${change === "subscribe" && terms(viewer, club, now)}
      ${form(viewer, change, labelOf(viewer, change))}
      <a href="/billing">${t("billing.back")}</a>`;
  };

const clubPart = (viewer: Viewer, club: ClubRow, overdue: boolean, now: number): Markup => {
  const { t } = viewer;
  const dates = new Map(planNotes(club, now).map(({ code, at }) => [code, at]));
  // A cancellation is confirmed also while an invoice is open.
  if (isRunningOut(club, now) && !overdue) dates.set("planEnds", firstInvoiceAt(club, now));
  const notes = [...dates].map(
    ([code, at]) =>
      html`<p>${t(`billing.notes.${code}`, { day: daysIn(viewer, club.timezone).format(at) })}</p>`,
  );
  return html`<h2 class="verbatim">${club.name}</h2>
    <p>${t(`billing.status.${planStatusAt(club, now)}`)}</p>
    ${notes} ${overdue && alert(t("billing.howToPay"))}
    <p>${t("billing.offer", { price: euros(viewer, PLAN_CENTS_PER_MONTH) })}</p>
    ${!trialRefusal(club, now) && offer(viewer, "trial")}
    ${renews(club, now) ? offer(viewer, "cancel") : !overdue && offer(viewer, "subscribe")}`;
};

export const planView =
  (statement: Statement, fault?: TrialFault): View =>
  (viewer) => {
    const { t } = viewer;
    const { club, invoices, now } = statement;
    const overdue = invoices.some(
      ({ clubId, paidAt, periodStart }) =>
        clubId === club?.id && paidAt === null && paymentDeadline(periodStart) <= now,
    );
    return html`${alert(fault && t(`billing.faults.${fault}`))}
      ${club && clubPart(viewer, club, overdue, now)}
      <h2>${t("billing.invoices")}</h2>
      ${invoiceList(viewer, statement)}
      ${invoices.length > 0 && !overdue && html`<p>${t("billing.howToPay")}</p>`}
      ${form(viewer, "sign-out", t("billing.signOut"))}`;
  };
