/** Reports each key of a hardware keyboard; the listener says whether it used it. Browsers only. */
export const onHardwareKey: (listener: (key: string) => boolean) => () => void = () => () => {};
