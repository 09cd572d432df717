import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";

function createStatusSchema(status: string, description: string) {
  return {
    description,
    type: "object",
    required: ["status"],
    properties: { status: { type: "string", enum: [status] } },
  };
}

const healthSchema = {
  operationId: "getHealth",
  summary: "Check the server and its database",
  response: {
    200: createStatusSchema("ok", "The database answered a query."),
    503: createStatusSchema("database-unavailable", "The database did not answer."),
  },
};

export function registerHealthRoutes(server: FastifyInstance, pool: Pool) {
  // Concurrent requests share one query, so health checks cannot exhaust the pool.
  let activeCheck: Promise<boolean> | undefined;

  async function checkDatabase(): Promise<boolean> {
    try {
      await pool.query("SELECT 1");
      return true;
    } catch {
      return false;
    } finally {
      activeCheck = undefined;
    }
  }

  server.get(
    "/health",
    { schema: healthSchema, config: { rateLimit: false } },
    async (_request, reply) => {
      activeCheck ??= checkDatabase();
      if (await activeCheck) return { status: "ok" };
      return reply.code(503).send({ status: "database-unavailable" });
    },
  );
}
