import {
  paymentDeadline,
  PLAN_CENTS_PER_MONTH,
  planNotes,
  renews,
  TRIAL_DAYS,
  type TrialFault,
  trialRefusal,
} from "../../../src/rules/club/clubPlan";
import { planStatusAt } from "../../../src/rules/club/paidAccess";
import type { ClubRow, InvoiceRow } from "../../db/tables/clubs";
import type { PlanChange } from "../changePlan";
import { alert, form, type View, type Viewer } from "./frame";
import { html, type Markup } from "./html";

type Statement = {
  club: ClubRow;
  invoices: InvoiceRow[];
  now: number;
  fault?: TrialFault;
};

const localeOf = ({ language }: Viewer): string => (language === "en" ? "en-GB" : language);

const euros = (viewer: Viewer, cents: number): string =>
  new Intl.NumberFormat(localeOf(viewer), { style: "currency", currency: "EUR" }).format(
    cents / 100,
  );

const labelOf = ({ t }: Viewer, change: PlanChange): string =>
  t(`billing.${change}`, { days: TRIAL_DAYS });

/** A button that only opens the change's question. */
const offer = (viewer: Viewer, change: PlanChange): Markup =>
  html`<form action="/billing">
    <button name="ask" value="${change}">${labelOf(viewer, change)}</button>
  </form>`;

export const questionView =
  (change: PlanChange): View =>
  (viewer) => {
    const { t } = viewer;
    const price = euros(viewer, PLAN_CENTS_PER_MONTH);
    return html`<p>${t(`billing.questions.${change}`, { price })}</p>
      ${form(viewer, change, labelOf(viewer, change))}
      <a href="/billing">${t("billing.back")}</a>`;
  };

export const planView =
  ({ club, invoices, now, fault }: Statement): View =>
  (viewer) => {
    const { t } = viewer;
    const days = new Intl.DateTimeFormat(localeOf(viewer), {
      dateStyle: "medium",
      timeZone: club.timezone,
    });

    const overdue = invoices.some(
      ({ paidAt, periodStart }) => paidAt === null && paymentDeadline(periodStart) <= now,
    );
    const notes = planNotes(club, now).map(({ code, at }) => {
      // A plan that nobody cancelled can only end at a payment deadline.
      const note = code === "planEnds" && club.cancelledAt === null ? "payBy" : code;
      return html`<p>${t(`billing.notes.${note}`, { day: days.format(at) })}</p>`;
    });
    const rows = invoices.map(
      ({ id, periodStart, periodEnd, amountCents, paidAt }) =>
        html`<li>
          <p>${days.formatRange(periodStart, periodEnd)}</p>
          <p>
            ${t(paidAt === null ? "billing.open" : "billing.paid", {
              amount: euros(viewer, amountCents),
            })}
          </p>
          <p class="small">${t("billing.reference", { id })}</p>
        </li>`,
    );

    return html`<h2 class="verbatim">${club.name}</h2>
      ${alert(fault && t(`billing.faults.${fault}`))}
      <p>${t(`billing.status.${planStatusAt(club, now)}`)}</p>
      ${notes} ${overdue && alert(t("billing.howToPay"))}
      <p>${t("billing.offer", { price: euros(viewer, PLAN_CENTS_PER_MONTH) })}</p>
      ${!trialRefusal(club, now) && offer(viewer, "trial")}
      ${renews(club, now) ? offer(viewer, "cancel") : !overdue && offer(viewer, "subscribe")}
      <h2>${t("billing.invoices")}</h2>
      ${
        rows.length === 0
          ? html`<p>${t("billing.noInvoices")}</p>`
          : html`<ul>
                ${rows}
              </ul>
              ${!overdue && html`<p>${t("billing.howToPay")}</p>`}`
      }
      ${form(viewer, "sign-out", t("billing.signOut"))}`;
  };
