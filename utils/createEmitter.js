export function createEmitter() {
  const handlersByType = new Map();
  return {
    /** Returns the function that ends the subscription. */
    on(type, handler) {
      if (!handlersByType.has(type)) handlersByType.set(type, new Set());
      handlersByType.get(type).add(handler);
      return () => void handlersByType.get(type).delete(handler);
    },
    emit(type, data) {
      for (const handler of [...(handlersByType.get(type) ?? [])]) handler(data);
    },
  };
}
