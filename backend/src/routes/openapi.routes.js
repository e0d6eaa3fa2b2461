import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { may, USER_ROLES } from "@chalkbell/shared/roles.js";
import { once } from "es-toolkit";
import { z } from "zod";
import { listRoutes } from "./route-list.js";
import { apiRouter } from "./router.js";

const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.looseObject({}) })
  .meta({ id: "Error" });

function requestBody({ group, schemas, fileField }) {
  if (fileField) {
    const file = { [fileField]: z.string().meta({ format: "binary" }) };
    return {
      content: {
        "multipart/form-data": { schema: z.object({ ...schemas?.body?.shape, ...file }) },
      },
    };
  }
  const type = group === "oauth" ? "application/x-www-form-urlencoded" : "application/json";
  return schemas?.body && { content: { [type]: { schema: schemas.body } } };
}

function operation(route) {
  const { group, method, path, permission, schemas } = route;
  const parameters = (path.match(/(?<=:)\w+/g) ?? []).map((name) => [name, z.string()]);
  const roles = permission && USER_ROLES.filter((role) => may({ role }, permission));

  return {
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    tags: [group === "oauth" ? group : path.split("/")[2]],
    description: roles && `Roles that may attempt this: ${roles.join(", ")}.`,
    security: group === "signedIn" ? [{ user: [] }] : [],
    request: {
      params: z.object(Object.fromEntries(parameters)),
      query: schemas?.query,
      body: requestBody(route),
    },
    responses: {
      "2XX": { description: "Done" },
      default: {
        description: "Refused",
        content: group === "oauth" ? undefined : { "application/json": { schema: errorSchema } },
      },
    },
  };
}

function describeApi(routes, { publicUrl = "/" }) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "user", {
    type: "oauth2",
    flows: {
      authorizationCode: {
        authorizationUrl: "/oauth/authorize",
        tokenUrl: "/oauth/token",
        scopes: {},
      },
    },
  });
  for (const route of listRoutes(routes)) registry.registerPath(operation(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Chalkbell", version: "1" },
    servers: [{ url: publicUrl }],
  });
}

/** Describes `routes` from the very schemas and permissions that they check. */
export function openApiRoutes(routes, { settings }) {
  const document = once(() => describeApi(routes, settings));
  return apiRouter().get("/openapi.json", (_req, res) => {
    res.json(document());
  });
}
