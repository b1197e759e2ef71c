export function listeners() {
  const all = new Set<(value) => unknown>();
  return {
    add: (listener) => (all.add(listener), () => all.delete(listener)),
    emit: (value?) => Promise.all([...all].map((listener) => listener(value))),
  };
}
