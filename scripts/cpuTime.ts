/** Returns the user and system CPU time that this process has used. */
export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

export async function measureCpuMs(operation: () => unknown): Promise<number> {
  const startMs = getCpuTimeMs();
  await operation();
  return getCpuTimeMs() - startMs;
}
