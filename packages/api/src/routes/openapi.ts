import * as contract from "@ski/shared";
import { ENDPOINTS, errorReply, splitRoute, successStatus, type Endpoint } from "@ski/shared";
import { z } from "zod";
import { version } from "../../package.json";

/** Described once and referred to, rather than repeated in every reply. */
const NAMED = [
  "errorReply",
  "uuid",
  "instant",
  "account",
  "person",
  "relation",
  "sessionCard",
  "skiedTrail",
  "split",
  "sessionComment",
  "kudos",
  "point",
  "facility",
  "trail",
  "conditionReport",
] as const;

const SECURITY = { required: [{ token: [] }], optional: [{ token: [] }, {}], none: [] };

const pathOfSchema = (id: string) => `#/components/schemas/${id}`;
const json = (schema: object) => ({ "application/json": { schema } });
const bare = ({ $schema, $id, ...schema }: z.core.JSONSchema.BaseSchema) => schema;
const asInput = (schema: z.ZodType) => bare(z.toJSONSchema(schema, { io: "input" }));

function parameters(location: "path" | "query", object: z.ZodObject | undefined) {
  const { properties = {}, required = [] } = object ? asInput(object) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

export function openApiDocument() {
  const components = z.registry<{ id: string }>();
  const referTo = (schema: z.ZodType, newId: string) => {
    const id = components.get(schema)?.id ?? newId;
    components.add(schema, { id });
    return json({ $ref: pathOfSchema(id) });
  };
  for (const id of NAMED) components.add(contract[id], { id });

  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const { method, path } = splitRoute(endpoint);
    const { summary, auth = "required", params, query, body, reply } = endpoint;
    (paths[path] ??= {})[method.toLowerCase()] = {
      operationId,
      summary,
      security: SECURITY[auth],
      parameters: [...parameters("path", params), ...parameters("query", query)],
      requestBody: body && { required: true, content: json(asInput(body)) },
      responses: {
        [successStatus(endpoint)]: {
          description: "Done",
          content: reply && referTo(reply, `${operationId}Reply`),
        },
        default: { description: "Refused", content: referTo(errorReply, "errorReply") },
      },
    };
  }

  const { schemas } = z.toJSONSchema(components, { uri: pathOfSchema });
  return {
    openapi: "3.1.0",
    info: { title: "Ski trail API", version },
    servers: [{ url: "/api" }],
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([id, schema]) => [id, bare(schema)]),
      ),
    },
  };
}
