// Florida keeps Central time west of the Apalachicola River, except in Port St. Joe.
import { foldName } from '../../files/fold-name';

export const WEST_FLORIDA_ZIPS = /^(?!3245[67])32[45]/;

const TOWNS = `
  Alford, Altha, Argyle, Bagdad, Baker, Bascom, Blountstown, Bonifay, Campbellton, Cantonment,
  Caryville, Century, Chipley, Clarksville, Cottondale, Crestview, Cypress, DeFuniak Springs,
  Destin, Ebro, Eglin AFB, Fort Walton Beach, Fountain, Freeport, Gonzalez, Graceville,
  Grand Ridge, Greenwood, Gulf Breeze, Holt, Hurlburt Field, Jay, Laurel Hill, Lynn Haven,
  Malone, Marianna, Mary Esther, McDavid, Mexico Beach, Milligan, Milton, Miramar Beach, Molino,
  Mossy Head, Navarre, Niceville, Noma, Panama City, Panama City Beach, Paxton, Pensacola,
  Point Washington, Ponce de Leon, Rosemary Beach, Santa Rosa Beach, Shalimar, Sneads,
  Valparaiso, Vernon, Wausau, Westville, Wewahitchka, Youngstown
`
  .split(',')
  .map(foldName);

export const isWestFloridaTown = (name: string): boolean => TOWNS.includes(foldName(name));
