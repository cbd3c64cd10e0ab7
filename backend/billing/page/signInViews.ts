import { shownEmail } from "../../../src/validation/forms/accountInput";
import type { Mailer } from "../../mail/mailer";
import { alert, form, type View } from "./frame";
import { html } from "./html";

export const emailView =
  (
    email = "",
    fault?: "email" | "tooManyCodes" | "mailFailed" | "notOwner" | "expired" | "failed",
  ): View =>
  (viewer) => {
    const { t } = viewer;
    const field = html`<label for="email">${t("billing.email")}</label>
      <div class="prompt">
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required
          value="${email}"
        />
      </div>
      ${alert(fault && t(`billing.faults.${fault}`))}`;
    return html`<p>${t("billing.intro")}</p>
      ${form(viewer, "code", t("billing.sendCode"), field)}`;
  };

export const codeView =
  (
    email: string,
    delivery: Mailer["delivery"],
    fault?: "earlier" | "wrongCode" | "tooManyCodes",
  ): View =>
  (viewer) => {
    const { t } = viewer;
    const address = html`<input type="hidden" name="email" value="${email}" />`;
    const field = html`${address}<label for="code">${t("billing.code")}</label>
      <div class="prompt">
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </div>
      ${alert(fault && t(`billing.faults.${fault}`))}`;
    return html`<p>${t(`billing.sent.${delivery}`, { email: shownEmail(email) })}</p>
      ${form(viewer, "sign-in", t("billing.signIn"), field)}
      ${form(viewer, "code", t("billing.newCode"), address)}
      <a href="/billing?step=email">${t("billing.otherEmail")}</a>`;
  };
