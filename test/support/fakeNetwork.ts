/** A `NetworkMonitor` whose state the test sets. */
export function createFakeNetwork(isOnline = true) {
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}
