// Runs Metro for the dev entry, and the presence server beside it when DATABASE_URL is set.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const require = createRequire(import.meta.url);

function startPresenceServer(): string {
  const { HOST = "127.0.0.1", PORT = "8787" } = process.env;
  const server = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: fileURLToPath(new URL("../../backend", import.meta.url)),
    env: { ...process.env, HOST, PORT },
    stdio: ["ignore", "inherit", "inherit"],
  });
  process.on("exit", () => server.kill());
  return `http://${HOST}:${PORT}`;
}

if (process.env.DATABASE_URL) {
  process.env.EXPO_PUBLIC_PRESENCE_URL = startPresenceServer();
} else if (!process.env.EXPO_PUBLIC_PRESENCE_URL) {
  console.log("DATABASE_URL is not set, so live visitors come from a scripted stand-in.");
}

// Metro calls Promise.withResolvers, which Node 20 lacks.
const nodeArguments = ["--require", require.resolve("core-js/actual/promise/with-resolvers")];
const metro = spawn(
  process.execPath,
  [...nodeArguments, require.resolve("expo/bin/cli"), "start", ...process.argv.slice(2)],
  {
    cwd: fileURLToPath(new URL(".", import.meta.url)),
    stdio: "inherit",
  },
);
metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));
process.on("SIGINT", () => metro.kill("SIGINT"));
process.on("SIGTERM", () => metro.kill("SIGTERM"));
