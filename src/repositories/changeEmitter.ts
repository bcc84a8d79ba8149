export interface ChangeEmitter {
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
  emitChange(): void;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitChange() {
      listeners.forEach((listener) => listener());
    },
  };
}
