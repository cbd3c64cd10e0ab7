const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];

/** The native half of Gesture Handler, as far as a tap needs it. */
export const createGestures = (emit: (name: string, event: object) => void) => {
  const handlers = new Map<number, { kind: string; view?: number }>();
  const on = (view: number) => [...handlers].filter(([, handler]) => handler.view === view);
  const change = (handlerTag: number, oldState: number, state: number, point: object) =>
    emit("onGestureHandlerStateChange", {
      handlerTag,
      oldState,
      state,
      numberOfPointers: 1,
      ...point,
    });
  return {
    module: {
      install: () => true,
      createGestureHandler: (kind, tag) => void handlers.set(tag, { kind }),
      attachGestureHandler: (tag, view) => void (handlers.get(tag)!.view = view),
      dropGestureHandler: (tag) => void handlers.delete(tag),
    },
    down: (view: number, point: object) =>
      on(view).forEach(([tag]) => change(tag, UNDETERMINED, BEGAN, point)),
    up: (view: number, point: object) => {
      for (const [tag, { kind }] of on(view)) {
        const tapped = kind === "TapGestureHandler";
        change(tag, BEGAN, tapped ? ACTIVE : FAILED, point);
        if (tapped) change(tag, ACTIVE, END, point);
      }
    },
  };
};
