import { links } from '@open-house/contract/core/links';
import type { ComponentChildren, VNode } from 'preact';
import { BrandLogo, type BrandMark } from './brand';
import { Layout, type LayoutProps } from './layout';

const WIDE = '(min-width:900px)';

// On a phone the words go under the photo, which is too small to share. On a desk they get a scrim.
const STYLES = `
.cover{position:relative;isolation:isolate;display:flex;flex-direction:column;background:var(--deep);color:#fff}
.cover picture img{display:block;width:100%;height:min(41vw,32vh);object-fit:cover}
.cover.tall picture img{height:min(66vw,44vh)}
.cover .logo{align-self:start;margin:16px max(16px,50% - 264px);box-shadow:0 1px 8px #0003}
.cover picture+.logo{position:absolute;margin-top:12px}
.cover>div{position:relative;margin-top:auto;padding:14px max(16px,50% - 264px) 34px}
.cover>div:first-child{padding-top:48px}
.cover .eyebrow{color:inherit}
.cover+main{position:relative;max-width:none;margin-top:-20px;padding:16px max(16px,50% - 264px);border-radius:20px 20px 0 0;background:var(--ground)}
`;

const PHOTO_AT_A_DESK = `
@media ${WIDE}{
body{padding-left:52%}
.cover{position:fixed;inset:0 48% 0 0}
.cover picture img,.cover.tall picture img{position:absolute;z-index:-2;height:100%}
.cover img.logo{height:64px;margin:40px 48px}
.cover>div{gap:8px;padding:112px 48px 48px}
.cover>div::before{content:"";position:absolute;z-index:-1;inset:0;opacity:.82;background:linear-gradient(#0000,var(--deep) 116px)}
.cover h1{font-size:3.25rem;line-height:1.08;letter-spacing:-1px}
.cover .small{font-size:1.125rem;line-height:1.5}
.cover+main{margin:0;padding:56px max(32px,50% - 240px) 16px}
}
`;

interface CoverPageProps extends Omit<LayoutProps, 'top' | 'color'> {
  brand: (BrandMark & { color: string | null }) | null;
  photoId: string | null;
  eyebrow: string;
  heading: string;
  detail?: ComponentChildren;
  /** Gives the photo more room, where no form has to fit on the first screen. */
  isTall?: boolean;
}

/** A page under a full-width photo, in an agent's brand. On a desk the photo takes half of the window. */
export function CoverPage(props: CoverPageProps): VNode {
  const { brand, photoId, eyebrow, heading, detail, isTall, styles = '', ...layout } = props;
  const cover = (
    <header class={isTall ? 'cover tall' : 'cover'}>
      {photoId && (
        <picture>
          <source media={WIDE} srcset={links.photo(photoId, 'large')} />
          <img src={links.photo(photoId, 'small')} alt="" />
        </picture>
      )}
      {brand && <BrandLogo {...brand} />}
      <div class="tight">
        <p class="eyebrow">{eyebrow}</p>
        <h1>{heading}</h1>
        {detail && <p class="small">{detail}</p>}
      </div>
    </header>
  );
  return (
    <Layout
      {...layout}
      styles={STYLES + (photoId ? PHOTO_AT_A_DESK : '') + styles}
      color={brand?.color}
      top={cover}
    />
  );
}
