import type { Instant } from '@open-house/contract/core/time';
import type { Generated } from 'kysely';
import type { TaskLane } from './task';

declare module '../db/database' {
  interface Tables {
    tasks: {
      id: string;
      name: string;
      lane: TaskLane;
      callerId: string | null;
      /** JSON: what the request adds to the worker's services to make the task's context. */
      request: string;
      turnAt: Instant;
      isStarted: Generated<boolean>;
      heartbeats: Generated<number>;
      /** An `Outcome`, as JSON. */
      outcome: string | null;
    };
  }
}
