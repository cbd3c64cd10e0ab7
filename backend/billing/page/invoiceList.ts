import type { Statement } from "../statement";
import { daysIn, euros } from "./formats";
import type { Viewer } from "./frame";
import { html, type Markup } from "./html";

/** An invoice says so where it is for another club, or was billed to someone else. */
export const invoiceList = (viewer: Viewer, { userId, club, invoices }: Statement): Markup => {
  const { t } = viewer;
  if (invoices.length === 0) return html`<p>${t("billing.noInvoices")}</p>`;
  const rows = invoices.map(
    (invoice) =>
      html`<li>
        ${invoice.clubId !== club?.id && html`<p>${invoice.name}</p>`}
        <p>
          ${daysIn(viewer, invoice.timezone).formatRange(invoice.periodStart, invoice.periodEnd)}
        </p>
        <p>
          ${t(invoice.paidAt === null ? "billing.open" : "billing.paid", {
            amount: euros(viewer, invoice.amountCents),
          })}
        </p>
        ${invoice.billedTo !== userId && html`<p>${t("billing.earlierOwner")}</p>`}
        <p class="small">${t("billing.reference", { id: invoice.id })}</p>
      </li>`,
  );
  return html`<ul>
    ${rows}
  </ul>`;
};
