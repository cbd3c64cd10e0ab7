/**
 * A browser follows a touch with a click, which would press whatever the shot has just put in the
 * face's place. React listens to touches passively, and cannot prevent that.
 */
export const withoutClick = (view: HTMLElement | null): void =>
  view?.addEventListener("touchstart", (event) => event.preventDefault(), { passive: false });
