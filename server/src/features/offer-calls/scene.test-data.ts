import { DAY, later } from '@open-house/contract/core/time';

export const scene = ({ server }) => ({
  inputs: { save: { deadline: later(server.clock.now(), 3 * DAY) } },
});
