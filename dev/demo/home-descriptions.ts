import type { Exterior } from './pictures/exterior';

export const DESCRIPTIONS: Record<Exterior['building'], string> = {
  colonial:
    'A center-entrance colonial with a fireplace in the living room and a sunroom off the dining room. The kitchen was redone around a large island, and the bedrooms are all on one floor. Oak floors throughout, and a level back yard.',
  cape: 'A shingled Cape that lives larger than it looks, with one bedroom downstairs and more under the dormers. The eat-in kitchen opens to a brick patio. The roof and the boiler are both under five years old.',
  farmhouse:
    'A deep porch, a standing-seam roof and long views from every window. The kitchen, dining and living rooms run together around the hearth, with a mudroom and a walk-in pantry behind.',
  victorian:
    'A Queen Anne with its turret, pocket doors and carved staircase intact. Ten-foot ceilings, two parlors and a reading nook that gets sun all afternoon. The wiring and the kitchen are new.',
  modern:
    'Cedar, glass and clean lines. The living room opens along its whole length to the terrace, and the main suite has the upper floor to itself. Heat pumps, solar panels and a charger in the garage.',
  ranch:
    'Single-level living under a tile roof, minutes from the water. Split bedrooms, a screened lanai and room for a pool. Impact windows throughout, with a recent wind mitigation report.',
  brownstone:
    'A bow-front on a tree-lined block, with tall windows, a marble mantel and the original moldings. The kitchen and baths are renovated. Cafés, the park and transit are a short walk away.',
  tripleDecker:
    'A well-kept triple-decker: three sunny flats, each with its own porch, pantry and utilities. Live in one and rent the others. The top floor will be delivered vacant.',
  tower:
    'A corner home on a high floor, with floor-to-ceiling windows and a private balcony. The building has a concierge, a gym and a roof terrace. One garage space and a storage room are included.',
  land: 'Five acres of open meadow, edged by stone walls and maples, with a pond and a view of the hills. Surveyed, with an approved four-bedroom septic design and power at the road.',
};
