import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { AppText } from "./AppText";
import { i18n } from "../../i18n";
import { withoutLigatures } from "../app-text/ligatures";
import { scriptRuns } from "./scriptRuns";

test("upper case is a style, so the text stays as written", () => {
  renderPart(<AppText upper>Needs connection</AppText>);
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
});

test("each script gets a font that has it, and digits stay in VT323", () => {
  expect(scriptRuns("Серия 4: 十点 İğ").map(({ script, text }) => `${script} ${text}`)).toEqual([
    "cyrillic Серия",
    "latin  4: ",
    "other 十点",
    "latin  İğ",
  ]);
  renderPart(<AppText>Серия 4</AppText>);
  expect(screen.getByText("Серия")).toHaveStyle({ fontFamily: "Handjet_400Regular" });
});

test("on a phone, f is kept from joining the next letter", () => {
  expect(withoutLigatures("rifle office").split("\u200c")).toEqual(["rif", "le of", "f", "ice"]);
});

test("on a phone, Turkish upper case keeps the dot on its İ", () => {
  const language = jest.replaceProperty(i18n, "language", "tr");
  renderPart(<AppText upper>Bitir, ışık</AppText>);
  expect(screen.getByText("Bİtİr, ışık")).toBeOnTheScreen();
  language.restore();
});
