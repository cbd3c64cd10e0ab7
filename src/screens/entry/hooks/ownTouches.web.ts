/**
 * Keeps a browser from making more of a touch: a click on whatever the shot has just put in its
 * place, or a fling that swallows the next tap. React listens passively, and cannot prevent those.
 */
export const ownTouches = (view: HTMLElement | null): void =>
  view?.addEventListener("touchstart", (event) => event.preventDefault(), { passive: false });
