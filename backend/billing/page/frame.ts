import type { Language } from "../../../src/validation/basics";
import type { Wording } from "../../wording";
import { html, type Markup } from "./html";

/** What every view needs of the request that it answers. */
export type Viewer = { language: Language; t: Wording; csrfToken: string };

export type View = (viewer: Viewer) => Markup;

/** A form that changes something posts, carries the CSRF token and has one button. */
export const form = (
  { csrfToken }: Viewer,
  action: string,
  label: string,
  fields?: Markup,
): Markup =>
  html`<form method="post" action="/billing/${action}">
    <input type="hidden" name="_csrf" value="${csrfToken}" />${fields}<button>${label}</button>
  </form>`;

export const frame = ({ language, t }: Viewer, content: Markup): Markup =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t("billing.title")}</title>
        <link rel="stylesheet" href="/billing/style.css" />
      </head>
      <body>
        <main>
          <h1>${t("billing.title")}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export const alert = (message: string | undefined): Markup | undefined =>
  message === undefined ? undefined : html`<p role="alert">${message}</p>`;
