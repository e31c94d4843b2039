import { API_PREFIX } from '@open-house/contract/core/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuseIfAccountGone } from '../access/account-gone';
import type { AccessRequest } from '../access/rule';
import { SerializedPage } from '../db/serialized-page';
import type { Services } from '../services';
import type { Feature } from './feature';
import { refuseIfLockedOut } from './lock-outs';
import { readAccessRequest, sentFields, validate } from './read-request';
import { withUpload, type Upload } from './read-upload';
import { schemaOptions } from './route-schema';
import { sendFile, type Download } from './send-file';

/** The same services twice: `urgent` has safety's own connections. */
export type ServicesByPool = Record<'ordinary' | 'urgent', Services>;

interface Admission {
  asked: AccessRequest;
  granted: object;
}

/** Every endpoint takes the same road: access rule, then input, then handler, then whitelist. */
export function mountFeature(
  app: FastifyInstance,
  { ordinary, urgent }: ServicesByPool,
  feature: Feature,
): void {
  for (const [name, endpoint] of Object.entries(feature.api)) {
    const services = feature.urgent?.includes(name) ? urgent : ordinary;
    const guard = feature.access[endpoint.access];
    const handle = feature.handlers[name] as ((context: object) => unknown) | undefined;
    if (!guard || !handle)
      throw new Error(`${endpoint.path} lacks its access rule or its handler.`);

    const admit = async (request: FastifyRequest): Promise<Admission> => {
      const asked = await readAccessRequest(services, request);
      if (!endpoint.isEssential) refuseIfLockedOut(asked, request);
      return { asked, granted: await guard(asked) };
    };

    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      ...schemaOptions(endpoint),
      async handler(request, response) {
        response.header('cache-control', 'no-store');
        const admission = await admit(request);
        const { asked } = admission;
        const answer = async (fields: unknown, file?: Upload): Promise<unknown> => {
          // An upload can take minutes, in which its sender may lose their right.
          const latest = file ? await admit(request) : admission;
          const input: unknown = endpoint.input ? validate(endpoint.input, fields) : {};
          return await handle({ response, ...latest.asked, ...latest.granted, input, file });
        };
        const answering = endpoint.upload
          ? withUpload(asked, request, endpoint.upload.maxMegabytes, answer)
          : answer(sentFields(endpoint, request));
        const result = await answering.catch((error: unknown) => refuseIfAccountGone(asked, error));
        if (endpoint.download)
          return sendFile(asked, response, endpoint.download, result as Download);
        if (result instanceof SerializedPage)
          return response.type('application/json').send(result.json);
        return endpoint.output ? result : response.status(204).send();
      },
    });
  }
  feature.pages?.(app, ordinary);
}
