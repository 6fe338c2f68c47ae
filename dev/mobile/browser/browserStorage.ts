import type { KeyValueStorage } from '../../../apps/mobile/src/ports/keyValueStorage';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${namespace}/${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${namespace}/${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${namespace}/${key}`)),
  };
}
