import { standIn } from "./standIn";

export type Frame = { x: number; y: number; width: number; height: number };

export class NativeView {
  constructor(
    readonly tag: number,
    readonly name: string,
    readonly fiber: unknown,
    readonly props,
    readonly children: NativeView[] = [],
  ) {}
  /** The children that show: a stack's top screen, and no hidden tab. */
  get shown(): NativeView[] {
    return (this.name === "RNSScreenStack" ? this.children.slice(-1) : this.children).filter(
      ({ name, props }) =>
        props.display !== "none" && props.activityState !== 0 && !/HeaderConfig/.test(name),
    );
  }
  /** This view and all that shows within it. */
  get all(): NativeView[] {
    return [this, ...this.shown.flatMap((child) => child.all)];
  }
  get text(): string {
    return this.all
      .map(({ name, props }) => (name === "RCTRawText" ? props.text : ""))
      .join("")
      .replaceAll("\u200c", "");
  }
  with(children: NativeView[], props = {}) {
    return new NativeView(this.tag, this.name, this.fiber, { ...this.props, ...props }, [
      ...children,
    ]);
  }
}

type Needs = { emptyObject(): object; frameOf(tag: number): Frame | undefined; onCommit(): void };

/** Fabric's half of the renderer. It keeps the latest tree, and the tags of the views made or changed. */
export const createFabric = ({ emptyObject, frameOf, onCommit }: Needs) => {
  const root = new NativeView(1, "Root", null, {});
  const fabric = { root, changed: new Set<number>(), dispatch: (..._: unknown[]) => void _ };
  // The app holds an opaque node for each view, as it does on a phone.
  const views = new WeakMap<object, NativeView>();
  const viewOf = (node: object) => views.get(node)!;
  const nodeOf = (view: NativeView, changed = true) => {
    const node = emptyObject();
    views.set(node, view);
    if (changed) fabric.changed.add(view.tag);
    return node;
  };
  const measure = (node: object, reply) => {
    const { x = 0, y = 0, width = 0, height = 0 } = frameOf(viewOf(node).tag) ?? {};
    reply(0, 0, width, height, x, y);
  };
  const measureInWindow = (node: object, reply) =>
    measure(node, (_x, _y, width, height, x, y) => reply(x, y, width, height));
  const getBoundingClientRect = (node: object) => {
    let box;
    measureInWindow(node, (...sides) => (box = sides));
    return box;
  };
  const manager = standIn({
    createNode: (tag, name, _root, props, fiber) =>
      nodeOf(new NativeView(tag, name, fiber, props ?? {})),
    cloneNodeWithNewChildren: (node) => nodeOf(viewOf(node).with([]), false),
    cloneNodeWithNewProps: (node, props) => nodeOf(viewOf(node).with(viewOf(node).children, props)),
    cloneNodeWithNewChildrenAndProps: (node, props) => nodeOf(viewOf(node).with([], props)),
    appendChild: (parent, child) => viewOf(parent).children.push(viewOf(child)),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(viewOf(child)),
    completeRoot: (_root, children) => {
      fabric.root = root.with(children);
      onCommit();
    },
    registerEventHandler: (dispatch) => (fabric.dispatch = dispatch),
    measure,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  });
  const dom = {
    linkRootNode: () => ({}),
    getChildNodes: () => [],
    measure,
    measureInWindow,
    getBoundingClientRect,
  };
  return Object.assign(fabric, { manager, dom });
};
