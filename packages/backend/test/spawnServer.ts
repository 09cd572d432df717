import { spawn } from "node:child_process";

// A package specifier, because Playwright loads this file as CommonJS, which has no import.meta.
export const SERVER_MODULE = "@pinegate/backend/src/main.ts";
const LISTENING_PATTERN = /Server listening at (http:\/\/[^"\s]+)["\s]/;

export type ServerProcess = {
  url: string;
  /** Returns standard output and standard error so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. Safe to call more than once. */
  stop(): Promise<number | null>;
};

/** Runs the server in a child process on loopback, on a free port unless `environment` sets PORT. */
export function spawnServer(
  environment: Record<string, string>,
  entryModule = SERVER_MODULE,
): Promise<ServerProcess> {
  const nodeArguments = ["--import", "tsx", "--eval", `import(${JSON.stringify(entryModule)})`];
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on("close", resolve));
  let output = "";

  function stop() {
    child.kill("SIGTERM");
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      const url = LISTENING_PATTERN.exec(output)?.[1];
      if (url) resolve({ url, getOutput: () => output, stop });
    }
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    child.on("error", reject);
    child.on("close", (code) => reject(new Error(`Server exited with code ${code}: ${output}`)));
  });
}
