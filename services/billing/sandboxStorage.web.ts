import type { SandboxStorage } from './sandboxBilling';

export const sandboxStorage: SandboxStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
};
