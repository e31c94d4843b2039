import { endpointPath } from '@open-house/contract/core/client';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatMoment } from '@open-house/contract/core/time';
import { guestMessagesApi } from '@open-house/contract/guest-messages/endpoints';
import { previewOf, type Message } from '@open-house/contract/messages/message';
import type { VNode } from 'preact';
import { HomeHeading } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';

export const BUBBLE_STYLES = `
.message{max-width:85%;justify-self:start;justify-items:start}
.message.own{justify-self:end;justify-items:end}
.bubble{padding:8px 14px;border-radius:20px;background:var(--sunken)}
.own .bubble{background:var(--action);color:var(--onAction)}
.message img.sent{display:block;max-width:100%;border-radius:16px}
.message .caption a{padding:16px 8px;color:inherit}
`;

interface BubbleProps {
  message: Message;
  linkToken: string;
  timeZone: string;
}

function Attachment({ message: { id, attachment }, linkToken }: BubbleProps): VNode | null {
  const photoPath = (size: string): string =>
    endpointPath(guestMessagesApi.photo, { linkToken, photoMessageId: id, size });
  if (!attachment) return null;
  return attachment.kind === 'photo' ? (
    <a href={photoPath('large')}>
      <img class="sent" src={photoPath('small')} alt="Photo" loading="lazy" />
    </a>
  ) : (
    <a class="card" href={endpointPath(guestMessagesApi.pdf, { linkToken, pdfMessageId: id })}>
      {attachment.name}
    </a>
  );
}

export function Bubble(props: BubbleProps): VNode {
  const { message, linkToken, timeZone } = props;
  const { id, isOwn, isHidden, text, home, attachment, sentAt } = message;
  return (
    <article class={isOwn ? 'message own tight' : 'message tight'}>
      {home && (
        <a class="card" href={links.sharedListing(home.id)}>
          <HomeHeading home={home} detail={formatMoney(home.price)} />
        </a>
      )}
      <Attachment {...props} />
      {(text || !(home ?? attachment)) && <p class="bubble prose">{previewOf(message)}</p>}
      <p class="caption muted">
        {isOwn ? 'You' : message.senderName},{' '}
        <WholeTimes>{formatMoment(sentAt, timeZone)}</WholeTimes>
        {!isOwn && !isHidden && <a href={`${links.guestThread(linkToken)}/${id}/report`}>Report</a>}
      </p>
    </article>
  );
}
