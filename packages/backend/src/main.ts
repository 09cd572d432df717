import { buildServer } from "./app";
import { parseConfig } from "./config";
import { createPool } from "./database/createPool";
import { runMigrations } from "./database/runMigrations";
import { getErrorMessage } from "./getErrorMessage";

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay installed: under npm, Ctrl+C delivers SIGINT more than once.
  return new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const migrationNames = await runMigrations(config.databaseUrl).catch((error: unknown) => {
    throw new Error(`cannot migrate the database at DATABASE_URL: ${getErrorMessage(error)}`);
  });
  const pool = createPool(config.databaseUrl);
  const server = await buildServer({ config, pool, clock: performance });
  for (const name of migrationNames) server.log.info(`Applied migration ${name}`);

  const shutdownSignal = waitForShutdownSignal();
  await server.listen({ host: config.host, port: config.port });

  const signal = await shutdownSignal;
  server.log.info(`Received ${signal}, shutting down`);
  await server.close();
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(`Presence server failed: ${getErrorMessage(error)}`);
  process.exit(1);
}
