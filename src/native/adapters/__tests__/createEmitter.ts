/** A codegen `EventEmitter` with an `emit` method. */
export function createEmitter() {
  const listeners = new Set<(payload?: unknown) => void>();
  const emitter = listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  emitter.emit = (payload?) => listeners.forEach(listener => listener(payload));
  return emitter;
}
