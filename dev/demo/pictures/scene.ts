import type { Chance } from './svg';

// prettier-ignore
export const HOURS = {
  noon: { sky: ['#5ea7e0', '#a5d2f0', '#e9f5f7'], tint: '#ffffff', haze: '#b4d3df', sun: '#ffffff', cloud: '#ffffff', glass: ['#a9d2ea', '#4f7a9b', '#2f4b63'] },
  morning: { sky: ['#8fbde0', '#d5e3e8', '#fde6c4'], tint: '#fff9f0', haze: '#c9d6d6', sun: '#fff4d4', cloud: '#fffaf0', glass: ['#d3e2e8', '#6c8fa6', '#3b5468'] },
  golden: { sky: ['#7fa9cc', '#f3cfa5', '#ffc27a'], tint: '#ffecd2', haze: '#e6b890', sun: '#fff0bd', cloud: '#ffe9cf', glass: ['#ffe3ad', '#c99a78', '#5f5a68'] },
  dusk: { sky: ['#26386e', '#7c6fa8', '#f6ad8c'], tint: '#c9c3dc', haze: '#9d86ab', sun: '#ffc9a0', cloud: '#e9a9ac', glass: ['#fff0b8', '#ffd27a', '#f5a94e'] },
};

// prettier-ignore
export const SEASONS = {
  spring: { lawn: '#8dbb5e', woods: '#6fa566', leaves: ['#f3b3c6', '#8fc063', '#fbe3e6'], flowers: ['#f6d24e', '#f27d8f', '#ffffff'] },
  summer: { lawn: '#74a94f', woods: '#47835a', leaves: ['#4f9450', '#3c7f52', '#76aa4c'], flowers: ['#8fa6ec', '#f19ab9', '#ffffff'] },
  autumn: { lawn: '#9aa652', woods: '#b88447', leaves: ['#df7a2e', '#c4472f', '#ecb23a'], flowers: ['#f0a22e', '#c9482f', '#f6d24e'] },
  winter: { lawn: '#f2f6fc', woods: '#7f98a3', leaves: ['#35604f'], flowers: ['#ffffff'] },
};

export interface Look {
  hour: keyof typeof HOURS;
  season: keyof typeof SEASONS;
  paint: string;
  /** The door, and other small strong things. */
  accent: string;
}

/** Everything outdoors is drawn around its own origin on the ground, with up as negative. */
export interface Scene extends Look {
  chance: Chance;
}

export const TRIM = '#fbf8f1';
export const IRON = '#272d33';
export const SLATE = '#4a515c';
export const STONE = '#cfc8bb';
export const SNOW = '#f8fbff';
export const SHADOW = '#14202e30';
