/** A phone's key-value storage. Set `isFull` to make writes fail, and `isBroken` for reads too. */
export function createMemoryStore(entries = {}) {
  const values = new Map(Object.entries(entries));
  const unless = (fault, action) => (fault ? Promise.reject(new Error("storage")) : Promise.resolve(action()));
  const store = {
    values,
    isFull: false,
    isBroken: false,
    getItem: (key) => unless(store.isBroken, () => values.get(key) ?? null),
    setItem: (key, value) => unless(store.isBroken || store.isFull, () => void values.set(key, value)),
    removeItem: (key) => unless(store.isBroken, () => void values.delete(key)),
    getAllKeys: () => unless(store.isBroken, () => [...values.keys()]),
  };
  return store;
}
