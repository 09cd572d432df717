/** Set APP_URL to run against a server that is already up, such as the one from `npm run dev`. */
export const PRODUCTION_URL = process.env.APP_URL ?? "http://127.0.0.1:4610";
export const DEV_ENTRY_URL = process.env.APP_URL ?? "http://127.0.0.1:4611";

/** `npm run test:builds` compiles this into the dev entry's export. The production one has no URL. */
export const PRESENCE_URL = "http://127.0.0.1:4612";
