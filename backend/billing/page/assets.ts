import { readFile } from "node:fs/promises";
import type { FastifyInstance } from "fastify";
import { colors, textSizes } from "../../../src/theme";

const FONT_FILES = {
  VT323: require.resolve("@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf"),
  Handjet: require.resolve("@expo-google-fonts/handjet/400Regular/Handjet_400Regular.ttf"),
};

const STYLE = `
@font-face { font-family: VT323; src: url(VT323.ttf); }
@font-face { font-family: Handjet; src: url(Handjet.ttf); unicode-range: U+400-4FF; }
* { box-sizing: border-box; margin: 0; padding: 0; font: inherit; color: inherit; }
html {
  background: ${colors.ground}; color: ${colors.phosphor}; color-scheme: dark;
  font: ${textSizes.body}px/1.2 VT323, Handjet, sans-serif;
  font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere;
}
main { max-width: 480px; margin: auto; padding: 16px; }
main, form, ul { display: flex; flex-direction: column; gap: 16px; }
h1, h2, label, button { text-transform: uppercase; }
h1 { font-size: ${textSizes.title}px; text-align: center; }
h2 { font-size: ${textSizes.large}px; border-bottom: 2px solid ${colors.faint}; }
.verbatim { text-transform: none; }
.small { font-size: ${textSizes.small}px; }
.prompt {
  display: flex; align-items: center; gap: 4px; margin-top: -12px;
  font-size: ${textSizes.large}px; border-bottom: 2px solid ${colors.faint};
}
.prompt::before { content: ">" / ""; }
input, button, a { min-height: 48px; border: 0; border-radius: 0; background: none; }
input { flex: 1; min-width: 0; padding: 0 4px; outline: 0; }
input:focus { background: ${colors.faint}; }
a { align-content: center; text-align: center; }
button, li, [role="alert"] { display: block; border: 2px solid; padding: 10px; }
button { cursor: pointer; }
button:active, button:focus-visible { background: ${colors.phosphor}; color: ${colors.ground}; }
[role="alert"] { color: ${colors.alarm}; }
/* For half a second a new page takes no taps, so that the second half of a double tap is lost. */
body::after { content: ""; position: fixed; inset: 0; visibility: hidden; animation: shield 500ms; }
@keyframes shield { from { visibility: visible; } }
`;

/** The page takes nothing from another host. */
export const serveAssets = (scope: FastifyInstance): void => {
  scope.get("/style.css", (_, reply) => reply.type("text/css").send(STYLE));
  for (const [name, file] of Object.entries(FONT_FILES)) {
    scope.get(`/${name}.ttf`, async (_, reply) =>
      reply
        .type("font/ttf")
        .header("cache-control", "max-age=86400")
        .send(await readFile(file)),
    );
  }
};
