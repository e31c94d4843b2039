import { shareReports } from './link.test-data';

export async function sale({ agent, listing, params }) {
  params.linkToken = (await shareReports(agent, listing)).linkToken;
}
