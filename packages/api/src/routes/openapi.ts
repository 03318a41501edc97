import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import { ENDPOINTS, errorReply, splitRoute, successStatus, type Endpoint } from "@ski/shared";
import type { z } from "zod";
import { version } from "../../package.json";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });

const SECURITY: Record<string, RouteConfig["security"]> = {
  required: [{ token: [] }],
  optional: [{ token: [] }, {}],
  none: [],
};

function describe(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path } = splitRoute(endpoint);
  const { summary, auth = "required", params, query, body, reply } = endpoint;
  return {
    operationId,
    method: method.toLowerCase() as RouteConfig["method"],
    path,
    summary,
    security: SECURITY[auth],
    request: { params, query, body: body && { required: true, content: json(body) } },
    responses: {
      [successStatus(endpoint)]: { description: "Done", content: reply && json(reply) },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

export function openApiDocument() {
  const generator = new OpenAPIHono();
  const registry = generator.openAPIRegistry;
  registry.registerComponent("securitySchemes", "token", { type: "http", scheme: "bearer" });
  registry.registerComponent("responses", "Refusal", {
    description: "Refused, with the reason",
    content: { "application/json": { schema: errorReply.toJSONSchema() as object } },
  });
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    registry.registerPath(describe(name, endpoint));
  }
  return generator.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Ski trail API", version },
    servers: [{ url: "/api" }],
  });
}
