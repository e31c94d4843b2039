import { brandPalette, deepShade } from '@open-house/contract/brands/palette';
import { links } from '@open-house/contract/core/links';
import { formatPhone } from '@open-house/contract/core/phone';
import { dark, light, type Palette } from '@open-house/contract/core/theme';
import type { ComponentChildren, VNode } from 'preact';
import { Avatar, LinkButton } from './parts';

export function brandStyles(color?: string | null): string {
  if (!color) return '';
  const actionsOn = (base: Palette): string => {
    const { action, onAction, actionSoft } = brandPalette(base, color);
    return `--action:${action};--onAction:${onAction};--actionSoft:${actionSoft}`;
  };
  return `:root{--brand:${color};--deep:${deepShade(color)};${actionsOn(light)}}
@media (prefers-color-scheme:dark){:root{${actionsOn(dark)}}}`;
}

export interface BrandMark {
  logoId: string | null;
  brokerage: string | null;
}

export function BrandLogo({ logoId, brokerage }: BrandMark): VNode | null {
  if (!logoId) return null;
  return <img class="logo" src={links.photo(logoId, 'small')} alt={brokerage ?? ''} />;
}

interface AgentCardProps {
  agent: { name: string; brokerage: string; phone: string; photoId: string | null };
  /** Such as "Your host". */
  role: string;
  children?: ComponentChildren;
}

/** An agent, and the ways to reach them. */
export function AgentCard({ agent, role, children }: AgentCardProps): VNode {
  const { name, brokerage, phone, photoId } = agent;
  return (
    <section class="card agent-card" aria-label={`${role}: ${name}`}>
      <div class="row">
        <Avatar name={name} photoId={photoId} size={56} />
        <div>
          <p class="eyebrow">{role}</p>
          <p class="title">{name}</p>
          <p class="small muted">{brokerage}</p>
          {phone && <p class="small muted">{formatPhone(phone)}</p>}
        </div>
      </div>
      {phone && (
        <div class="row">
          <LinkButton kind="secondary" href={`tel:${phone}`} label="Call" />
          <LinkButton kind="secondary" href={`sms:${phone}`} label="Text" />
        </div>
      )}
      {children}
    </section>
  );
}
