// The look, shared by the app, the server's pages and its PDFs.

export const light = {
  ground: '#FAF7F2',
  surface: '#FFFFFF',
  sunken: '#F0EBE2',
  line: '#E5DFD4',
  /** The edge of a control, at 3:1 against the ground. */
  outline: '#8C877C',
  text: '#1B1D1A',
  muted: '#5F625A',
  action: '#14533C',
  onAction: '#FFFFFF',
  actionSoft: '#E1EEE5',
  warning: '#77500A',
  warningSoft: '#FBEFD3',
  /** Only for panic, overdue and errors. */
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FBE7E4',
  gold: '#B57B10',
  slate: '#4F7791',
  scrim: '#14161399',
};

export type Palette = typeof light;

export const dark: Palette = {
  ground: '#131512',
  surface: '#1D201C',
  sunken: '#292D27',
  line: '#32372F',
  outline: '#7C8377',
  text: '#F3F0E9',
  muted: '#AEB2A7',
  action: '#86D2AB',
  onAction: '#0B2419',
  actionSoft: '#1C3429',
  warning: '#F0CB7E',
  warningSoft: '#382D14',
  danger: '#FF9C92',
  onDanger: '#3A0906',
  dangerSoft: '#41201C',
  gold: '#E5B14C',
  slate: '#8DB4CE',
  scrim: '#000000B3',
};

export const typeSizes = {
  display: { fontSize: 30, lineHeight: 36 },
  title: { fontSize: 21, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** As in the phone's own type styles, what is already large grows least with the text size setting. */
export const typeGrowth = { display: 1.3, title: 1.6, body: 2, small: 2, caption: 2 };

export const radius = { control: 12, card: 16, pill: 999 };

/** Steps on the 4-point scale. */
export const space = (steps: number): number => steps * 4;

export const MIN_TARGET = 44;

/** The blank margin that the QR standard asks for on each side, in modules. */
export const QR_QUIET_ZONE = 4;
