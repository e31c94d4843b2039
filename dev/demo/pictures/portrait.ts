import sharp from 'sharp';

const [SKIN, SHADE, HAIR] = ['#8D5A3B', '#74462B', '#231A17'];

const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 200 200">
  <rect width="200" height="200" fill="#EBD9B4"/>
  <circle cx="100" cy="76" r="52" fill="${HAIR}"/>
  <path d="M22 200c2-38 26-52 60-58h36c34 6 58 20 60 58z" fill="#2E4A62"/>
  <path d="M80 143h40l-8 57H88z" fill="#FAF7F2"/>
  <path d="M86 118h28v26l-14 20-14-20z" fill="${SHADE}"/>
  <ellipse cx="100" cy="91" rx="32" ry="39" fill="${SKIN}"/>
  <path d="M65 84c0-44 70-44 70 0-12-6-19-14-23-22-10 12-28 19-47 22z" fill="${HAIR}"/>
  <g fill="${HAIR}"><circle cx="87" cy="92" r="3"/><circle cx="113" cy="92" r="3"/></g>
  <path d="M95 104q5 3 10 0" fill="none" stroke="${SHADE}" stroke-width="2" stroke-linecap="round"/>
  <path d="M88 111q12 3 24 0-3 9-12 9t-12-9z" fill="#FFFFFF"/>
  <g fill="none" stroke="#E5B14C" stroke-width="2"><circle cx="68" cy="109" r="6"/><circle cx="132" cy="109" r="6"/></g>
</svg>`;

export const drawPortrait = (): Promise<Buffer> => sharp(Buffer.from(PORTRAIT)).jpeg().toBuffer();
