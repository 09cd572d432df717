export type Sharing = {
  /** Resolves to false when the system refuses access to the clipboard. */
  copyText: (text: string) => Promise<boolean>;
  /** Opens the system's share sheet. null in a browser that has none. */
  shareText: ((text: string) => Promise<unknown>) | null;
};
