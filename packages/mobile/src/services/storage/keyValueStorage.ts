export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  /** Reports each key that another browser tab sets. Phones run one instance of the app. */
  addExternalWriteListener?: (onWrite: (key: string) => void) => void;
};
