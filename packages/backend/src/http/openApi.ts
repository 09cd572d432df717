import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";

/** Serves a description generated from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(server: FastifyInstance) {
  await server.register(swagger, {
    openapi: { openapi: "3.1.0", info: { title: "Pinegate presence API", version: "1.0.0" } },
  });
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
}
