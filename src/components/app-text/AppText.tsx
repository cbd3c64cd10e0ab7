import { Children, createContext, memo, type ReactElement, type ReactNode, use } from "react";
import { Platform, Text, type TextProps, type TextStyle } from "react-native";
import { i18n } from "../../i18n";
import { fonts, type TextSize, textSizes } from "../../theme";
import { withoutLigatures } from "./ligatures";
import { isLatin, type Script, scriptRuns } from "./scriptRuns";

const SIZES: Record<TextSize, string> = {
  tiny: "text-tiny",
  tab: "text-tab",
  small: "text-small",
  body: "text-body",
  large: "text-large",
  heading: "text-heading",
  key: "text-key",
  title: "text-title",
  figure: "text-figure",
};

const TONES = {
  normal: "text-phosphor",
  inverse: "text-ground",
  /** Turns inverse while the `group` around it is pressed. */
  pressable: "text-phosphor group-active:text-ground",
  alarm: "text-alarm",
  caution: "text-caution",
  muted: "text-muted",
};

export type Tone = keyof typeof TONES;

type Props = Omit<TextProps, "style"> & {
  size?: TextSize;
  /** For figures that are fitted to their room: an exact size, whatever the phone's text size. */
  points?: number;
  tone?: Tone;
  upper?: boolean;
};

const SYSTEM_FONT = Platform.select({ ios: "System", default: "sans-serif" });

/** The other fonts draw larger than VT323 at one size. */
const fontOf = (script: Exclude<Script, "latin">, size: TextSize): TextStyle =>
  script === "cyrillic"
    ? { fontFamily: fonts.cyrillic, fontSize: textSizes[size] * 0.95 }
    : { fontFamily: SYSTEM_FONT, fontSize: textSizes[size] * 0.78 };

const inScripts = (text: string, size: TextSize): ReactNode => {
  if (isLatin(text)) return withoutLigatures(text);
  return scriptRuns(text).map((run, index) =>
    run.script === "latin" ? (
      withoutLigatures(run.text)
    ) : (
      <Text key={index} style={fontOf(run.script, size)}>
        {run.text}
      </Text>
    ),
  );
};

/** A text's words reach it past its `Text`, which is costly to draw and seldom changes with them. */
const Content = createContext<ReactNode>(null);
const CurrentContent = (): ReactNode => use(Content);

const Look = memo(
  ({
    size = "body",
    points,
    tone = "normal",
    upper = false,
    className = "",
    ...text
  }: Omit<Props, "children">): ReactElement => (
    <Text
      className={`font-console ${points ? "" : SIZES[size]} ${TONES[tone]} ${upper ? "uppercase" : ""} ${className}`}
      lineBreakStrategyIOS="hangul-word"
      {...(points && { allowFontScaling: false, style: { fontSize: points, lineHeight: points } })}
      {...text}
    >
      <CurrentContent />
    </Text>
  ),
);

/** All text in the app. Upper case is a style, so screen readers get the text as written. */
export const AppText = memo(({ children, ...look }: Props): ReactElement => {
  const { upper, size = "body" } = look;
  // A phone's textTransform does not know the app's language, and would lose the dot of a Turkish i.
  const dotted = (words: string): string =>
    upper && Platform.OS !== "web" && i18n.language === "tr" ? words.replaceAll("i", "İ") : words;
  const drawn = (child: ReactNode): ReactNode =>
    typeof child === "string" ? inScripts(dotted(child), size) : child;
  return (
    <Content value={typeof children === "string" ? drawn(children) : Children.map(children, drawn)}>
      <Look {...look} />
    </Content>
  );
});
