import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { stringify } from 'csv-stringify/sync';

export const ROW = {
  'MLS #': '7301001',
  Address: '12 Elm Street',
  City: 'Cambridge',
  State: 'MA',
  Zip: '02139',
  'List Price': '$500,000',
  'Property Type': 'Single Family',
  Status: 'Active',
  Beds: '3',
  Baths: '2.0',
};

/** An export with a row for each of these, which say how it differs from `ROW`. */
export function csvOf(...rows) {
  const records = rows.map((cells, index) => ({ ...ROW, 'MLS #': 7301001 + index, ...cells }));
  const columns = [...new Set(records.flatMap(Object.keys))].filter((name) =>
    records.some((record) => record[name] !== undefined),
  );
  return stringify(records, { header: true, columns });
}

export const openHouse = (start, end) => ({ 'Open House Start': start, 'Open House End': end });

/** One agent's imports, and what they have stored. */
export function importerFor({ db }, agent) {
  const sending = (endpoint) => (content, choices) =>
    agent.call(endpoint, { file: new File([content], 'export'), ...choices });
  return {
    run: sending(listingImportsApi.run),
    preview: sending(listingImportsApi.preview),
    listings: () =>
      db
        .selectFrom('listings')
        .selectAll()
        .where('agentId', '=', agent.id)
        .orderBy('mlsNumber')
        .execute(),
    events: () =>
      db.selectFrom('events').selectAll().where('hostId', '=', agent.id).orderBy('start').execute(),
  };
}
