type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();

export const addNetworkStateListener = (listener: Listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const reportNetwork = (isConnected: boolean) =>
  listeners.forEach((listener) => listener({ isConnected }));
