import { links } from '@open-house/contract/core/links';
import { initialsOf } from '@open-house/contract/core/words';
import { formatPlace, type ListingBrief } from '@open-house/contract/listings/listing';
import type { ComponentChildren, VNode } from 'preact';
import { WholeTimes } from './whole-times';

export type Tone = 'neutral' | 'positive' | 'warning' | 'danger';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  children: ComponentChildren;
}

export function Notice({ tone = 'neutral', title, children }: NoticeProps): VNode {
  return (
    <div class={`notice tight small ${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      {title && (
        <b>
          <WholeTimes>{title}</WholeTimes>
        </b>
      )}
      <p class="prose">{children}</p>
    </div>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ComponentChildren;
}): VNode {
  return (
    <section class="stack" style="gap:12px">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): VNode {
  return (
    <span class={`badge ${tone}`}>
      <WholeTimes>{label}</WholeTimes>
    </span>
  );
}

interface LinkButtonProps {
  href: string;
  label: string;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
}

export function LinkButton({ href, label, kind = 'primary' }: LinkButtonProps): VNode {
  return (
    <a class={`button ${kind}`} href={href}>
      {label}
    </a>
  );
}

interface PhotoProps {
  photoId: string | null;
  /** Leave it out where the words beside the photo already say what it shows. */
  label?: string;
  shape?: 'full' | 'banner' | 'thumbnail';
}

export function Photo({ photoId, label = '', shape = 'full' }: PhotoProps): VNode | null {
  if (!photoId) return null;
  return (
    <img
      class={`photo ${shape}`}
      src={links.photo(photoId, shape === 'full' ? 'large' : 'small')}
      alt={label}
      loading="lazy"
    />
  );
}

interface AvatarProps {
  name: string;
  photoId?: string | null;
  size?: number;
}

export function Avatar({ name, photoId, size = 44 }: AvatarProps): VNode {
  const style = { width: `${size}px`, height: `${size}px`, fontSize: `${size * 0.4}px` };
  return photoId ? (
    <img class="avatar" style={style} src={links.photo(photoId, 'small')} alt="" />
  ) : (
    <span class="avatar positive" style={style} aria-hidden="true">
      {initialsOf(name)}
    </span>
  );
}

export function Person({ detail, ...avatar }: AvatarProps & { detail: string }): VNode {
  return (
    <div class="row">
      <Avatar {...avatar} />
      <div>
        <b>{avatar.name}</b>
        <p class="small muted">{detail}</p>
      </div>
    </div>
  );
}

interface HomeHeadingProps {
  home: Pick<ListingBrief, 'address' | 'city' | 'state' | 'zip' | 'coverPhotoId'>;
  /** In place of the city line. */
  detail?: string;
}

/** Says which home a page or a card is about. */
export function HomeHeading({ home, detail = formatPlace(home) }: HomeHeadingProps): VNode {
  return (
    <div class="row">
      <Photo photoId={home.coverPhotoId} shape="thumbnail" />
      <div>
        <b>{home.address}</b>
        <p class="small muted">{detail}</p>
      </div>
    </div>
  );
}
