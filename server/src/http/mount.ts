import { API_PREFIX, type FileContent } from '@open-house/contract/core/endpoint';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { SerializedPage } from '../db/serialized-page';
import type { Services } from '../services';
import type { Feature } from './feature';
import { readAccessRequest, readInput } from './read-request';
import { routeSchema } from './route-schema';

function sendFile(
  response: FastifyReply,
  mediaType: string,
  { name, bytes }: FileContent,
): FastifyReply {
  const safeName = encodeURIComponent(name.replace(/[^\p{L}\p{N}._-]+/gu, ' ').trim());
  const disposition = mediaType.startsWith('image/') ? 'inline' : 'attachment';
  return response
    .type(mediaType)
    .header('content-disposition', `${disposition}; filename*=UTF-8''${safeName}`)
    .send(bytes);
}

/** Every endpoint takes the same road: access rule, then input, then handler, then whitelist. */
export function mountFeature(
  app: FastifyInstance,
  { ordinary, urgent }: Record<'ordinary' | 'urgent', Services>,
  feature: Feature,
): void {
  for (const [name, endpoint] of Object.entries(feature.api)) {
    const services = feature.urgent?.includes(name) ? urgent : ordinary;
    const guard = feature.access[endpoint.access];
    const handle = feature.handlers[name] as ((context: object) => unknown) | undefined;
    if (!guard || !handle)
      throw new Error(`${endpoint.path} lacks its access rule or its handler.`);

    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      schema: routeSchema(endpoint),
      // The contract's yup schema is the validator; the JSON schema only describes it.
      validatorCompiler: () => () => true,
      async handler(request, response) {
        response.header('cache-control', 'no-store');
        const asked = await readAccessRequest(services, request);
        const granted = await guard(asked);
        const given = await readInput(endpoint, request);
        const result = await handle({ response, ...asked, ...granted, ...given });
        if (endpoint.download) return sendFile(response, endpoint.download, result as FileContent);
        if (result instanceof SerializedPage)
          return response.type('application/json').send(result.json);
        return endpoint.output ? result : response.status(204).send();
      },
    });
  }
  feature.pages?.(app, ordinary);
}
