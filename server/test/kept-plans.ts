import pg from 'pg';
import { createPool } from '../src/db/connections';
import { databaseOn } from '../src/db/database';

/** Names each statement that has values, so that its connection plans it only once. */
class PlanKeepingClient extends pg.Client {
  names = new Map();

  query(config, ...rest) {
    if (config.name || !config.values?.length) return super.query(config, ...rest);
    if (!this.names.has(config.text)) this.names.set(config.text, `kept ${this.names.size}`);
    return super.query({ ...config, name: this.names.get(config.text) }, ...rest);
  }
}

/**
 * For a sweep, which sends the same statements thousands of times: on so few rows, planning them
 * takes longer than running them. Each feature's own tests plan as production does.
 */
export const KEEPING_PLANS = {
  open: (url, { general: max, queryDeadlineMs }) =>
    databaseOn(
      createPool(url, {
        max,
        queryDeadlineMs,
        Client: PlanKeepingClient,
        options: '-c jit=off -c plan_cache_mode=force_generic_plan',
      }),
    ),
};
