import fastifySwagger from "@fastify/swagger"
import type { FastifyInstance } from "fastify"
import { jsonSchemaTransform } from "fastify-type-provider-zod"

/** Serves a description of the routes that are registered after it. */
export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(fastifySwagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Fernkey relay", version: "1" },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          apiKey: { type: "apiKey", in: "header", name: "X-Api-Key" },
          requesterToken: { type: "http", scheme: "bearer" },
          accessToken: { type: "http", scheme: "bearer" },
        },
      },
    },
  })
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger())
}
