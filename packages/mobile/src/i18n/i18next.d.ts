import "i18next";
import type ENGLISH_MESSAGES from "./locales/en/messages.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}
