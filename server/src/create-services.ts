import { takeYearFrom } from '@open-house/contract/core/time';
import { pino, type LevelWithSilent } from 'pino';
import { features } from './features/index';
import layers from './features/layers.json' with { type: 'json' };
import { describeError } from './http/logging';
import { withDeadlines } from './senders/deadline';
import type { Dependencies, Services } from './services';

const camelCase = (folder: string): string =>
  folder.replace(/-./g, (pair) => pair.charAt(1).toUpperCase());

const HIGHEST_FIRST = Object.values(layers).flat().map(camelCase).reverse();

export function createServices(dependencies: Dependencies, logLevel: LevelWithSilent): Services {
  takeYearFrom(dependencies.clock);
  return {
    ...dependencies,
    ...withDeadlines(dependencies),
    log: pino({ level: logLevel, serializers: { err: describeError } }),
    subscriptions: HIGHEST_FIRST.flatMap((name) => features[name]?.subscriptions ?? []),
  };
}
