import sharp from 'sharp';

export const DEMO_BRAND_COLOR = '#1B3A6B';
const GOLD = '#C8962E';

/** Three gables over a wave. */
const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="280" viewBox="0 0 180 70">
  <g fill="${DEMO_BRAND_COLOR}">
    <path d="M14 48V28l21-15 21 15v20zM62 48V21L90 1l28 20v27zM124 48V28l21-15 21 15v20z"/>
  </g>
  <path d="M83 48V32a7 7 0 0 1 14 0v16z" fill="${GOLD}"/>
  <path d="M30 29h10v10H30zM140 29h10v10h-10z" fill="#FFFFFF"/>
  <path d="M4 61q14-10 29 0t29 0 28 0 28 0 29 0 29 0" fill="none" stroke="${GOLD}" stroke-width="5" stroke-linecap="round"/>
</svg>`;

export const drawLogo = (): Promise<Buffer> => sharp(Buffer.from(LOGO)).png().toBuffer();
