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
import { alert, form, type View } from "./frame";
import { html } from "./html";

type Statement = {
  club: ClubRow & { trialUsed: boolean };
  invoices: InvoiceRow[];
  now: number;
  fault?: TrialFault;
};

export const planView =
  ({ club, invoices, now, fault }: Statement): View =>
  (viewer) => {
    const { t, language } = viewer;
    const locale = language === "en" ? "en-GB" : language;
    const days = new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeZone: club.timezone });
    const euros = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });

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
              amount: euros.format(amountCents / 100),
            })}
          </p>
          <p class="small">${t("billing.reference", { id })}</p>
        </li>`,
    );

    return html`<h2 class="verbatim">${club.name}</h2>
      ${alert(fault && t(`billing.faults.${fault}`))}
      <p>${t(`billing.status.${planStatusAt(club, now)}`)}</p>
      ${notes} ${overdue && alert(t("billing.howToPay"))}
      <p>${t("billing.offer", { price: euros.format(PLAN_CENTS_PER_MONTH / 100) })}</p>
      ${!trialRefusal(club, now) && form(viewer, "trial", t("billing.trial", { days: TRIAL_DAYS }))}
      ${
        renews(club, now)
          ? form(viewer, "cancel", t("billing.cancel"))
          : !overdue && form(viewer, "subscribe", t("billing.subscribe"))
      }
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
