import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export function createErrorSchema(description: string) {
  return {
    description,
    type: "object",
    required: ["message"],
    properties: {
      message: { type: "string" },
      field: { type: "string", description: "On a 400: the invalid property, or `body`." },
    },
  };
}

function getInvalidField(error: FastifyError): string {
  const issue = error.validation?.[0];
  if (issue?.keyword === "required") return String(issue.params.missingProperty);
  return issue?.instancePath.replace("/", "") || "body";
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    request.log.error({ stack: error.stack }, "Request handler failed");
    return reply.code(statusCode).send({ message: "Internal server error" });
  }
  const field = statusCode === 400 ? getInvalidField(error) : undefined;
  return reply.code(statusCode).send({ message: error.message, field });
}
