import { deepShade } from '@open-house/contract/brands/palette';
import {
  dark,
  light,
  MIN_TARGET,
  radius,
  typeGrowth,
  typeSizes,
  type Palette,
} from '@open-house/contract/core/theme';

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const size = (name: keyof typeof typeSizes): string => {
  const { fontSize, lineHeight } = typeSizes[name];
  return `font-size:${fontSize / 16}rem;line-height:${lineHeight / 16}rem`;
};

const headingSize = (name: 'display' | 'title'): string => {
  const { fontSize, lineHeight } = typeSizes[name];
  const largest = Math.round(fontSize * typeGrowth[name]);
  return `font-size:min(${fontSize / 16}rem,${largest}px);line-height:calc(${lineHeight}/${fontSize})`;
};

// The app's heading font weighs more than a whole page may, so the phone's own serif stands in.
const SERIF =
  'font-family:ui-serif,Georgia,"Noto Serif",serif;font-weight:600;letter-spacing:-.3px';

// Chromium would otherwise lay them out before it first paints the page.
const SKIP_CLOSED_FIELDS = 'details:not([open])>div{display:none}';

// Padding makes a link in a sentence as tall as a thumb needs, and moves no line.
const TALL_LINKS = 'p>a{padding:15px 0}';

/** Large text leaves words less room than the smallest phone gives them at the usual size. */
export const CRAMPED = '(max-width:19em)';

export const STYLES = `
:root{color-scheme:light dark;--brand:${light.action};--deep:${deepShade()};${variables(light)}}
@media (prefers-color-scheme:dark){:root{${variables(dark)}}}
*{box-sizing:border-box;margin:0;min-width:0}
html{-webkit-text-size-adjust:100%;scroll-padding:16px 0 96px}
body{background:var(--ground);color:var(--text);font-family:system-ui,sans-serif;${size('body')};overflow-wrap:anywhere}
main,footer{max-width:560px;margin:auto;padding:16px}
@media (min-width:600px){main:where(:first-child){padding-top:48px}}
main,form,.stack,.card{display:grid;gap:16px}
.tight{display:grid;gap:4px}
.row{display:flex;align-items:center;gap:12px}
.wrap{display:flex;flex-wrap:wrap;gap:8px}
footer.row{justify-content:center;gap:8px;padding-bottom:32px}
h1,.display{${SERIF};${headingSize('display')}}
h2,.title{${SERIF};${headingSize('title')}}
b{font-weight:600}
h1{text-wrap:balance}
a{color:var(--action)}
${TALL_LINKS}
.muted{color:var(--muted)}
.small{${size('small')}}
.caption{${size('caption')}}
.eyebrow{${size('caption')};font-weight:600;letter-spacing:.08em;text-transform:uppercase;color:var(--action)}
.whole{display:inline-block}
.prose{white-space:pre-line}
:focus-visible{outline:2px solid var(--action);outline-offset:2px}
.card{gap:12px;padding:16px;border:1px solid var(--line);border-radius:${radius.card}px;background:var(--surface)}
a.card{display:flex;align-items:center;justify-content:space-between;color:inherit;text-decoration:none}
a.card::after,summary::after{content:"";flex:none;width:8px;height:8px;margin-right:6px;border:solid;border-width:0 2px 2px 0}
a.card::after{color:var(--muted);transform:rotate(-45deg)}
.photo{display:block;width:100%;aspect-ratio:3/2;object-fit:cover;border-radius:${radius.card}px;background:var(--sunken)}
.banner{aspect-ratio:11/4}
.thumbnail{flex:none;width:72px;aspect-ratio:9/7;border-radius:${radius.control}px}
.logo{height:44px;max-width:200px;padding:6px 10px;border-radius:8px;object-fit:contain;background:#fff}
.agent-card .button{min-height:${MIN_TARGET}px}
.avatar{flex:none;display:grid;place-items:center;object-fit:cover;border-radius:50%;font-weight:600}
.neutral{background:var(--sunken);color:var(--text)}
.positive,.secondary{background:var(--actionSoft);color:var(--action)}
.warning{background:var(--warningSoft);color:var(--warning)}
.danger{background:var(--dangerSoft);color:var(--danger)}
.notice{padding:12px;border-radius:${radius.control}px}
.badge{display:inline-block;padding:4px 8px;border-radius:${radius.control}px;font-weight:600;${size('caption')}}
.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:52px;padding:8px 12px;border:0;border-radius:${radius.control}px;font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button.primary{background:var(--action);color:var(--onAction)}
.button.danger{background:var(--danger);color:var(--onDanger)}
.button:active,.chip:active,a.card:active{opacity:.7}
.pinned{position:sticky;bottom:0;margin:-4px -16px;padding:12px 16px max(12px,env(safe-area-inset-bottom));background:var(--ground)}
.field{display:grid;gap:8px;padding:0;border:0}
.label{padding:0;font-weight:600;${size('small')}}
legend{margin-bottom:8px}
.error{color:var(--danger)}
.input{width:100%;min-height:48px;padding:12px;border:1px solid var(--outline);border-radius:${radius.control}px;background:var(--surface);color:inherit;font:inherit;resize:vertical}
.input[type=file]{padding:6px}
::file-selector-button{margin-right:12px;padding:6px 12px;border:0;border-radius:8px;background:var(--actionSoft);color:var(--action);font:inherit;font-weight:600}
select.input{appearance:none;padding-right:28px;text-overflow:ellipsis;background:conic-gradient(from -40deg at 50% 100%,var(--muted) 80deg,#0000 0) right 12px center/10px 6px no-repeat var(--surface)}
.input[aria-invalid=true]{border-color:var(--danger)}
.chip{position:relative;display:flex;align-items:center;justify-content:center;min-width:72px;min-height:${MIN_TARGET}px;padding:0 12px;border:1px solid var(--outline);border-radius:${MIN_TARGET / 2}px;background:var(--surface);font-weight:600;${size('small')}}
.chip input{position:absolute;inset:0;width:100%;height:100%;opacity:0;cursor:pointer}
.chip:has(:checked){border-color:var(--action);background:var(--action);color:var(--onAction)}
.chip:has(:focus-visible){outline:2px solid var(--action);outline-offset:2px}
.chip :checked+span::before{content:"";display:inline-block;width:6px;height:11px;margin:0 10px 1px 2px;border:solid;border-width:0 2px 2px 0;transform:rotate(45deg);pointer-events:none}
details{border:solid var(--line);border-width:1px 0}
.card>details:last-child{margin-bottom:-16px;border-bottom:0}
details+details{border-top:0}
details>div{padding:4px 0 16px}
${SKIP_CLOSED_FIELDS}
summary{min-height:52px;justify-content:space-between;color:var(--action);cursor:pointer}
summary::-webkit-details-marker{display:none}
summary::after{transform:translateY(-3px) rotate(45deg)}
[open]>summary::after{transform:translateY(3px) rotate(225deg)}
.checkbox{min-height:${MIN_TARGET}px;cursor:pointer}
.checkbox input{flex:none;width:24px;height:24px;accent-color:var(--action)}
@media ${CRAMPED}{div.row{flex-wrap:wrap}.pinned .button{font-size:${typeSizes.title.fontSize}px;line-height:1.5}}
`;
