import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { homes, verifiedAgents, whoCan } from '../../../test/simulation/facts';
import { someSpan } from '../../../test/simulation/times';
import { csvOf, openHouse } from './files.test-data';

function importRow(town, agentId, cells) {
  const { start, end } = someSpan(town);
  const row = { ...cells, ...town.pick([{}, openHouse(start, end)]) };
  town.log.push(`    The file: ${JSON.stringify(row)}`);
  return town.as(agentId)(listingImportsApi.run, {
    file: new File([csvOf(row)], 'export'),
    overwrite: town.pick([true, false]),
  });
}

export const commands = {
  importNew: (town) =>
    importRow(town, town.pick(verifiedAgents(town.rows)), {
      'MLS #': town.newId().slice(0, 8),
      Address: town.newText('1 File Street'),
    }),

  importAgain(town) {
    const { rows, pick } = town;
    const home = pick(homes(rows, 'draft', 'active', 'under_offer', 'withdrawn'));
    return importRow(town, pick(whoCan(rows, home.id, 'lead')), {
      ...{ 'MLS #': home.mlsNumber ?? '', Address: home.address, City: home.city, Zip: home.zip },
      'List Price': pick(['450000', '500000']),
      Status: pick(['Active', 'Active', 'Pending', 'Expired', 'Closed']),
    });
  },
};

export const weights = { importNew: 1, importAgain: 1 };
