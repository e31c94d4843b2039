import type { Exterior } from './pictures/exterior';

type Place = [address: string, city: string, state: string, zip: string, lat: number, lng: number];
type Facts = [
  thousands: number,
  beds?: number,
  baths?: number,
  squareFeet?: number,
  yearBuilt?: number,
];
type View = [
  Exterior['building'],
  Exterior['setting'],
  Exterior['season'],
  Exterior['hour'],
  paint: string,
  accent: string,
];

export type HomeEntry = [Place, Facts, View];

// The streets are invented. The towns and ZIPs are real, and each position lies in its town.

/** The first is the showcase, and the second is on its way to closing. */
// prettier-ignore
export const DEMO_AGENT_HOMES: HomeEntry[] = [
  [['48 Linden Row', 'Cambridge', 'MA', '02139', 42.3612, -71.1092], [1095, 4, 2.5, 2140, 1926], ['colonial', 'village', 'spring', 'noon', '#f4dd9a', '#1f5c48']],
  [['7 Alder Court', 'Arlington', 'MA', '02474', 42.4189, -71.1531], [689, 3, 2, 1480, 1948], ['cape', 'garden', 'autumn', 'golden', '#e9e4d8', '#2f4f6f']],
  [['212 Wexford Street, Unit 2', 'Boston', 'MA', '02118', 42.3398, -71.0731], [925, 2, 2, 1160, 1885], ['brownstone', 'street', 'spring', 'morning', '#a9553f', '#1d3b34']],
  [['15 Tamarack Terrace', 'Somerville', 'MA', '02143', 42.3834, -71.1012], [1385, 7, 3, 3540, 1912], ['tripleDecker', 'street', 'summer', 'noon', '#5f8fa8', '#c9532f']],
  [['90 Larkspur Avenue', 'Newton', 'MA', '02458', 42.3531, -71.1872], [1649, 5, 3.5, 3220, 1894], ['victorian', 'garden', 'summer', 'dusk', '#8fb0a3', '#8c2f3d']],
  [['3 Millbrook Hollow', 'Concord', 'MA', '01742', 42.4569, -71.3612], [1475, 4, 3, 2860, 2019], ['farmhouse', 'garden', 'autumn', 'morning', '#f7f4ec', '#a8703c']],
];

// prettier-ignore
export const OTHER_HOMES: HomeEntry[] = [
  [['76 Heron Key Drive', 'Sarasota', 'FL', '34236', 27.3312, -82.5391], [1795, 4, 3.5, 2980, 2021], ['modern', 'tropics', 'summer', 'golden', '#f7f4ee', '#1f6f78']],
  [['27 Quill Lane', 'Salem', 'MA', '01970', 42.5192, -70.8981], [739, 3, 2.5, 1920, 1798], ['colonial', 'garden', 'winter', 'dusk', '#b04a3c', '#27343f']],
  [['118 Seagrape Circle', 'Pensacola', 'FL', '32503', 30.4452, -87.1983], [389, 3, 2, 1710, 1987], ['ranch', 'tropics', 'summer', 'noon', '#f8e3c0', '#2b8f9b']],
  [['9 Halyard Way', 'Chatham', 'MA', '02633', 41.6831, -69.9612], [1250, 3, 2, 1650, 1938], ['cape', 'harbor', 'summer', 'noon', '#b9ad9b', '#2d5d8a']],
  [['400 Foundry Wharf, Unit 905', 'Cambridge', 'MA', '02139', 42.3631, -71.0994], [585, 1, 1, 720, 2016], ['tower', 'downtown', 'summer', 'dusk', '#e6e1d8', '#3f7f8f']],
  [['52 Sugarhouse Road', 'Stowe', 'VT', '05672', 44.4712, -72.6903], [985, 4, 3, 2540, 2008], ['farmhouse', 'garden', 'winter', 'morning', '#a63d33', '#2a2f35']],
  [['331 Halsted Place', 'Brooklyn', 'NY', '11215', 40.6681, -73.9802], [2895, 5, 3.5, 3400, 1899], ['brownstone', 'street', 'autumn', 'golden', '#8f5f4a', '#22303c']],
  [['14 Spinnaker Hill', 'Portland', 'ME', '04101', 43.6662, -70.2471], [815, 4, 2, 2380, 1889], ['victorian', 'harbor', 'summer', 'morning', '#6f93b8', '#e0a63a']],
  [['64 Pemberly Street', 'Boston', 'MA', '02130', 42.3112, -71.1141], [1190, 6, 3, 3310, 1905], ['tripleDecker', 'street', 'autumn', 'golden', '#c9a24e', '#29473f']],
  [['5 Cooper’s Green', 'West Hartford', 'CT', '06107', 41.7561, -72.7512], [574, 4, 2.5, 2260, 1941], ['colonial', 'garden', 'autumn', 'noon', '#f6f3ec', '#b3302a']],
  [['Lot 4, Bobolink Road', 'Woodstock', 'VT', '05091', 43.6312, -72.5341], [165], ['land', 'meadow', 'autumn', 'morning', '', '']],
  [['83 Lantern Street', 'Providence', 'RI', '02906', 41.8372, -71.3951], [799, 5, 2.5, 2890, 1891], ['victorian', 'village', 'spring', 'noon', '#b79ac0', '#4b3566']],
  [['20 Ropewalk Lane', 'Portsmouth', 'NH', '03801', 43.0721, -70.7602], [869, 3, 2.5, 1980, 1812], ['colonial', 'harbor', 'summer', 'golden', '#4f6d88', '#e3b04b']],
  [['1200 Coral Point, Unit 1104', 'Miami', 'FL', '33131', 25.7621, -80.1912], [749, 2, 2, 1180, 2018], ['tower', 'tropics', 'summer', 'noon', '#fbf8f2', '#2aa3b0']],
  [['41 Kiln Ridge', 'Hudson', 'NY', '12534', 42.2481, -73.7812], [1125, 3, 2.5, 2210, 2020], ['modern', 'garden', 'autumn', 'dusk', '#e9e5dd', '#d9822b']],
  [['8 Teaberry Lane', 'Concord', 'NH', '03301', 43.2141, -71.5512], [429, 3, 1.5, 1390, 1954], ['cape', 'village', 'spring', 'morning', '#9db39a', '#7a3328']],
  [['156 Marlowe Street, Unit 3', 'Boston', 'MA', '02116', 42.3512, -71.0791], [1340, 3, 2, 1520, 1878], ['brownstone', 'street', 'winter', 'dusk', '#b0604a', '#20302a']],
  [['62 Pelican Bend', 'St. Petersburg', 'FL', '33704', 27.7961, -82.6351], [535, 3, 2, 1560, 1962], ['ranch', 'tropics', 'summer', 'golden', '#f5bfb0', '#2f6f6a']],
  [['19 Orchard Gate', 'Burlington', 'VT', '05401', 44.4712, -73.2061], [615, 3, 2, 1840, 1996], ['farmhouse', 'village', 'summer', 'noon', '#7d97a5', '#e6b33e']],
  [['37 Weaver Street', 'Worcester', 'MA', '01609', 42.2752, -71.8121], [599, 8, 3, 3720, 1908], ['tripleDecker', 'street', 'spring', 'morning', '#8aa67f', '#7d2e2a']],
  [['2 Periwinkle Point', 'Newport', 'RI', '02840', 41.4781, -71.3152], [1085, 3, 2, 1720, 1951], ['cape', 'harbor', 'summer', 'dusk', '#d9d2c4', '#27566b']],
  [['Lot 11, Lupine Meadow', 'Camden', 'ME', '04843', 44.2141, -69.0812], [129], ['land', 'meadow', 'summer', 'noon', '', '']],
  [['73 Paddock Avenue', 'Saratoga Springs', 'NY', '12866', 43.0791, -73.7752], [935, 4, 3, 2760, 1887], ['victorian', 'garden', 'autumn', 'golden', '#e8cf94', '#35594a']],
  [['28 Glasswing Road', 'New Canaan', 'CT', '06840', 41.1532, -73.4981], [2150, 4, 4, 3480, 1961], ['modern', 'garden', 'spring', 'noon', '#f4f1ea', '#c8452f']],
  [['305 Jacaranda Court', 'Naples', 'FL', '34102', 26.1512, -81.7981], [1195, 4, 3, 2320, 2004], ['ranch', 'tropics', 'summer', 'dusk', '#fbf3e2', '#37657f']],
  [['11 Birchbark Road', 'Hanover', 'NH', '03755', 43.7051, -72.2791], [845, 4, 2.5, 2450, 1972], ['colonial', 'village', 'winter', 'noon', '#55705f', '#c8962f']],
  [['88 Meridian Plaza, Unit 12C', 'New York', 'NY', '10025', 40.7981, -73.9682], [1275, 2, 2, 1090, 2009], ['tower', 'downtown', 'autumn', 'noon', '#b9674a', '#44596b']],
  [['46 Oyster Row', 'Mystic', 'CT', '06355', 41.3561, -71.9642], [519, 2, 1.5, 1240, 1946], ['cape', 'harbor', 'spring', 'golden', '#f3efe6', '#3d7a6a']],
  [['130 Haymow Road', 'Brunswick', 'ME', '04011', 43.9012, -69.9712], [559, 4, 2, 2180, 1902], ['farmhouse', 'garden', 'summer', 'golden', '#f0dfae', '#3f5e4c']],
  [['59 Loom Street', 'Pawtucket', 'RI', '02860', 41.8741, -71.3902], [489, 6, 3, 3180, 1915], ['tripleDecker', 'street', 'winter', 'noon', '#b5574a', '#25394a']],
  [['17 Mangrove Walk', 'Tampa', 'FL', '33606', 27.9361, -82.4702], [459, 2, 2, 1320, 1958], ['ranch', 'tropics', 'summer', 'morning', '#bfe0d6', '#e07a5f']],
  [['24 Chancel Street, Unit 1', 'Albany', 'NY', '12210', 42.6551, -73.7642], [279, 2, 1, 1050, 1872], ['brownstone', 'street', 'summer', 'noon', '#c08a68', '#7a2a2a']],
  [['6 Foxglove Lane', 'Northampton', 'MA', '01060', 42.3251, -72.6412], [479, 3, 1.5, 1420, 1952], ['cape', 'garden', 'winter', 'noon', '#6d8aa3', '#a5352c']],
  [['102 Bellwether Road', 'Boston', 'MA', '02132', 42.2801, -71.1602], [849, 3, 1.5, 1760, 1932], ['colonial', 'village', 'summer', 'morning', '#aebfcb', '#d2603f']],
];
