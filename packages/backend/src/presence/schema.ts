import { createErrorSchema } from "../http/errors";

export type Heartbeat = { installId: string; zone: string };

export const heartbeatSchema = {
  operationId: "sendHeartbeat",
  summary: "Report a visitor and count the others",
  body: {
    type: "object",
    required: ["installId", "zone"],
    properties: {
      installId: {
        description: "A random UUID, in either case. The app replaces it daily.",
        type: "string",
        // `format: "uuid"` would accept a "urn:uuid:" prefix, which PostgreSQL rejects.
        pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$",
      },
      zone: {
        description: "Where the visitor is, such as `main-hall`. Any lower-case slug is accepted.",
        type: "string",
        maxLength: 32,
        pattern: "^[a-z0-9]+(-[a-z0-9]+)*$",
      },
    },
  },
  response: {
    200: {
      description: "The heartbeat was accepted.",
      type: "object",
      required: ["liveCount"],
      properties: {
        liveCount: {
          description: "Visitors other than `installId` with a heartbeat in the last 90 seconds.",
          type: "integer",
          minimum: 0,
        },
      },
    },
    400: createErrorSchema("The body is invalid."),
    413: createErrorSchema("The body exceeds 1 KiB."),
    415: createErrorSchema("The content type is not supported."),
    429: createErrorSchema("The client address exceeded the rate limit. See `Retry-After`."),
  },
};
