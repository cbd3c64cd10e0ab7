import type { Node, Yoga } from "yoga-layout/load";
import type { Device } from "./device";
import type { Frame, NativeView } from "./fabric";

/** Every glyph of VT323 is this wide, in ems. */
const GLYPH_WIDTH = 0.4;

const SIZES = ["Width", "Height", "MinWidth", "MinHeight", "MaxWidth", "MaxHeight", "AspectRatio"];
const FLEXES = ["Flex", "FlexGrow", "FlexShrink", "FlexBasis"];
/** Style names in the order of Yoga's enums. */
const EDGES = ["Left", "Top", "Right", "Bottom", "Start", "End", "Horizontal", "Vertical", ""];
const ALIGNS = ["auto", "flex-start", "center", "flex-end", "stretch", "baseline", "space-between"];
const CHOICES = {
  flexDirection: ["column", "column-reverse", "row", "row-reverse"],
  justifyContent: [
    "flex-start",
    "center",
    "flex-end",
    "space-between",
    "space-around",
    "space-evenly",
  ],
  alignItems: ALIGNS,
  alignSelf: ALIGNS,
  alignContent: ALIGNS,
  flexWrap: ["nowrap", "wrap", "wrap-reverse"],
  overflow: ["visible", "hidden", "scroll"],
  position: ["static", "relative", "absolute"],
};

const capital = (name: string) => name[0].toUpperCase() + name.slice(1);
const small = (name: string) => name.charAt(0).toLowerCase() + name.slice(1);

const applyStyle = (node: Node, style) => {
  const given = (name: string, apply: (value) => void) => style[name] != null && apply(style[name]);
  for (const name of [...SIZES, ...FLEXES])
    given(small(name), (value) => node[`set${name}`](value));
  for (const [name, values] of Object.entries(CHOICES)) {
    const setter = name === "position" ? "setPositionType" : `set${capital(name)}`;
    given(name, (value) => node[setter](values.indexOf(value)));
  }
  EDGES.forEach((side, edge) => {
    given(`padding${side}`, (value) => node.setPadding(edge, value));
    given(`margin${side}`, (value) => node.setMargin(edge, value));
    given(`border${side}Width`, (value) => node.setBorder(edge, value));
    given(small(side) || "inset", (value) => node.setPosition(edge, value));
  });
  ["columnGap", "rowGap", "gap"].forEach((name, gutter) =>
    given(name, (value) => node.setGap(gutter, value)),
  );
};

/** The size of a text that wraps between words, with all its lines. */
export const textSize = ({ text, props }: NativeView, fontScale: number, room: number) => {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const glyph = (props.fontSize ?? 14) * scale * GLYPH_WIDTH + (props.letterSpacing ?? 0);
  const columns = Math.max(1, Math.min(10_000, Math.floor((room + 0.5) / glyph)));
  const wrapped = new RegExp(`.{1,${columns}}(?= |$)|\\S{${columns}}`, "gm");
  const lines = (text.match(wrapped) ?? [""]).map((line) => line.trim().length);
  const lineHeight = (props.lineHeight ?? props.fontSize ?? 14) * scale;
  return { width: Math.max(...lines) * glyph, lines: lines.length, lineHeight };
};

/** Where each view that shows lies on the screen, by tag, and where within its parent. */
export const layOut = (yoga: Yoga, root: NativeView, { width, height, fontScale }: Device) => {
  const config = yoga.Config.create();
  // React Native keeps Yoga's old behaviours.
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(2);
  const nodes = new Map<NativeView, Node>();
  const isText = ({ name }: NativeView) => /^RCTText$|TextInput/.test(name);
  const within = (view: NativeView) =>
    isText(view) || view.name.startsWith("RNSVG") ? [] : view.shown;

  const build = (view: NativeView): Node => {
    const node = yoga.Node.create(config);
    applyStyle(
      node,
      view.name === "RCTModalHostView" ? { ...view.props, width, height } : view.props,
    );
    if (isText(view)) {
      node.setMeasureFunc((room, mode) => {
        const size = textSize(
          view,
          fontScale,
          mode === yoga.MEASURE_MODE_UNDEFINED ? Infinity : room,
        );
        return {
          width: size.width,
          height: Math.min(size.lines, view.props.numberOfLines || Infinity) * size.lineHeight,
        };
      });
    }
    within(view).forEach((child, index) => node.insertChild(build(child), index));
    nodes.set(view, node);
    return node;
  };
  const top = build(root);
  top.calculateLayout(width, height);

  const frames = new Map<number, Frame & { own: Frame }>();
  const place = (view: NativeView, parent: { x: number; y: number }) => {
    const { left: x, top: y, width, height } = nodes.get(view)!.getComputedLayout();
    const frame = { x: parent.x + x, y: parent.y + y, width, height };
    frames.set(view.tag, { ...frame, own: { x, y, width, height } });
    within(view).forEach((child) => place(child, frame));
  };
  place(root, { x: 0, y: 0 });
  top.freeRecursive();
  config.free();
  return frames;
};
