import { useColorScheme } from 'react-native';

const AFTERNOON = {
  horizon: '#F8DFBA',
  sun: '#F5C467',
  cloud: '#FFFFFF',
  star: 'none',
  farHill: '#DDE3C8',
  nearHill: '#C3D5B4',
  lawn: '#A5C497',
  paleLeaf: '#86B088',
  leaf: '#568C69',
  deepLeaf: '#2C674C',
  bark: '#6B5141',
  clapboard: '#FFFBF2',
  seam: '#EBE2D0',
  trim: '#FFFFFF',
  roof: '#37463F',
  shutter: '#14533C',
  glass: '#B5CFD9',
  litGlass: '#B5CFD9',
  brick: '#C87B5C',
  cottage: '#93B2C4',
  stone: '#DDD3C2',
  glow: '#FFD98C',
  coral: '#E58C6B',
};

const EVENING: typeof AFTERNOON = {
  horizon: '#2C4A4E',
  sun: '#F1E6C4',
  cloud: 'none',
  star: '#F1E6C4',
  farHill: '#213A37',
  nearHill: '#1D332C',
  lawn: '#24412F',
  paleLeaf: '#41704F',
  leaf: '#30593F',
  deepLeaf: '#1B3B2C',
  bark: '#3B302A',
  clapboard: '#A9B1A6',
  seam: '#98A196',
  trim: '#CDD2C6',
  roof: '#414E4B',
  shutter: '#17402F',
  glass: '#3A535C',
  litGlass: '#F7CD7A',
  brick: '#6E493C',
  cottage: '#4C6674',
  stone: '#7B7F74',
  glow: '#FFD98C',
  coral: '#D0805F',
};

/** The Welcome picture's own colors: an afternoon in the light theme, an evening in the dark. */
export const usePaints = (): typeof AFTERNOON =>
  useColorScheme() === 'dark' ? EVENING : AFTERNOON;
