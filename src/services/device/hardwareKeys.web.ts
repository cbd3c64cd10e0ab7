export const onHardwareKey = (listener: (key: string) => boolean): (() => void) => {
  const handle = (event: KeyboardEvent): void => {
    // A held key must not log a row of shots.
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (!listener(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener("keydown", handle, true);
  return () => window.removeEventListener("keydown", handle, true);
};
