import type { Endpoint } from '@open-house/contract/core/endpoint';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import buildSerializer, { type Schema as JsonSchema } from 'fast-json-stringify';
import type { FastifySchema, FastifySerializerCompiler } from 'fastify';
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

/** Feeds the OpenAPI document, and the serializer that whitelists each reply. */
export function routeSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    ...requestSchema(endpoint),
    response: responseSchema(endpoint),
  };
}

/** Fastify's own serializer. Building one for every route at once would slow each start. */
export const buildAtFirstReply: FastifySerializerCompiler<FastifySchema> = ({ schema }) => {
  let serialize: ((reply: unknown) => string) | undefined;
  return (reply) => (serialize ??= buildSerializer(schema as JsonSchema))(reply);
};
