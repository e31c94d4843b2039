import type { Endpoint } from '@open-house/contract/core/endpoint';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import buildSerializer, { type Schema as JsonSchema } from 'fast-json-stringify';
import type { FastifySchema, RouteShorthandOptions } from 'fastify';
import type { Schema } from 'yup';

function toJsonSchema(schema: Schema): { properties?: object } {
  // yup gives every object a default, which the serializer would write in place of an absent one.
  const withoutDefaults = JSON.stringify(convertSchema(schema), (key, value: unknown) =>
    key === 'default' ? undefined : value,
  );
  return JSON.parse(withoutDefaults) as object;
}

const BINARY = { type: 'string', format: 'binary' };

function requestSchema({ method, input, upload }: Endpoint): FastifySchema {
  const fields = input && toJsonSchema(input);
  if (upload) {
    const properties = { ...fields?.properties, file: BINARY };
    return { consumes: ['multipart/form-data'], body: { type: 'object', properties } };
  }
  if (!fields) return {};
  return method === 'GET' ? { querystring: fields } : { body: fields };
}

function responseSchema({ output, download }: Endpoint): object {
  if (download) return { 200: { content: { [download]: { schema: BINARY } } } };
  return output ? { 200: toJsonSchema(output) } : { 204: { type: 'null' } };
}

function documentedSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    ...requestSchema(endpoint),
    response: responseSchema(endpoint),
  };
}

const serializers = new WeakMap<Schema, (reply: unknown) => string>();

/** Fastify's own serializer, which writes only the fields that the schema names. */
function whitelist(output: Schema, reply: unknown): string {
  const serialize = serializers.get(output) ?? buildSerializer(toJsonSchema(output) as JsonSchema);
  serializers.set(output, serialize);
  return serialize(reply);
}

/**
 * Feeds the OpenAPI document, and whitelists each reply. Either is built when it is first needed,
 * since building them for every route would slow each start.
 */
export function schemaOptions(endpoint: Endpoint): RouteShorthandOptions {
  const { output } = endpoint;
  const swaggerTransform = ({ url }: { url: string }): { url: string; schema: FastifySchema } => ({
    url,
    schema: documentedSchema(endpoint),
  });
  return {
    config: { swaggerTransform },
    ...(output && {
      schema: { response: { 200: {} } },
      serializerCompiler: () => (reply) => whitelist(output, reply),
    }),
  };
}
