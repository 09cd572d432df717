/** The JSON files under `assets/texts`. A path is relative to it, as in `en/catalogue.json`. */
export type TextFiles = {
  hasFile: (path: string) => boolean;
  loadJson: (path: string) => Promise<unknown>;
};
