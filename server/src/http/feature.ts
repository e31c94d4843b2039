import type {
  Endpoint,
  Endpoints,
  FileContent,
  Input,
  Output,
  Params,
} from '@open-house/contract/core/endpoint';
import type { Page } from '@open-house/contract/core/reply';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { AccessRule } from '../access/rule';
import type { SerializedPage } from '../db/serialized-page';
import type { Subscription } from '../domain-events';
import type { StoredFile } from '../files/store/stored-files';
import type { AnyJob } from '../jobs/job';
import type { Context, Services } from '../services';
import type { AnyTask } from '../tasks/task';
import type { Upload } from './read-upload';

export type HandlerContext<E extends Endpoint> = Context & {
  params: Params<E>;
  input: Input<E>;
  ip: string;
  /** For headers and cookies only: the handler's result is the reply. */
  response: FastifyReply;
} & (E extends { upload: object } ? { file: Upload } : object);

type Result<Reply> =
  | Reply
  | (Reply extends Page<infer Item> ? SerializedPage<Item> : never)
  | (Reply extends FileContent ? StoredFile : never);

type RulesFor<Api extends Endpoints> = Record<Api[keyof Api]['access'], AccessRule>;

type Handlers<Api extends Endpoints, Rules extends RulesFor<Api>> = {
  [Name in keyof Api]: (
    context: HandlerContext<Api[Name]> & Awaited<ReturnType<Rules[Api[Name]['access']]>>,
  ) => Result<Output<Api[Name]>> | Promise<Result<Output<Api[Name]>>>;
};

interface Extras {
  jobs?: readonly AnyJob[];
  tasks?: readonly AnyTask[];
  /** What it does when a feature below it says that something happened. */
  subscriptions?: readonly Subscription[];
  /** Mounts server-rendered pages, which live outside the API. */
  pages?: (app: FastifyInstance, services: Services) => void;
}

export interface Feature<Api extends Endpoints = Endpoints> extends Extras {
  api: Api;
  /** The endpoints that use safety's own connections. */
  urgent?: readonly string[];
  access: Readonly<Record<string, AccessRule>>;
  handlers: Readonly<Record<string, (context: never) => unknown>>;
}

/** A missing rule, a missing handler or a wrong reply fails to compile. */
export function defineFeature<Api extends Endpoints, Rules extends RulesFor<Api>>(
  api: Api,
  parts: Extras & {
    access: Rules;
    handlers: NoInfer<Handlers<Api, Rules>>;
    urgent?: readonly (keyof Api & string)[];
  },
): Feature<Api> {
  return { api, ...parts };
}

export function defineFeatureWithoutApi(parts: Extras): Feature<Record<never, never>> {
  return { api: {}, access: {}, handlers: {}, ...parts };
}
