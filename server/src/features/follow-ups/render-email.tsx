import { light } from '@open-house/contract/core/theme';
import type { FollowUpEmail } from '@open-house/contract/follow-ups/follow-up';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { EmailMessage } from '../../senders/message-sender';

const ADDRESS = /(https?:\/\/\S*[^\s.,;:!?)])/;

// Outlook ignores `white-space`, so each line needs its own break.
function Paragraph({ text, style }: { text: string; style?: string }): VNode {
  const withLinks = (line: string): (string | VNode)[] =>
    line.split(ADDRESS).map((part, index) => (index % 2 ? <a href={part}>{part}</a> : part));
  return (
    <p style={style}>
      {text.split('\n').map((line, index) => [index > 0 && <br />, withLinks(line)])}
    </p>
  );
}

/** Plain on purpose: it should read as a note from a person. */
export function renderEmail(
  { subject, body, signature, smallPrint }: FollowUpEmail,
  unsubscribeUrl: string,
): Pick<EmailMessage, 'subject' | 'text' | 'html'> {
  const small = `font-size:13px;color:${light.muted}`;
  const page = (
    <html lang="en">
      <body style="font:16px/1.5 sans-serif;max-width:600px">
        <Paragraph text={body} />
        <Paragraph text={signature} />
        <Paragraph text={smallPrint} style={small} />
        <a href={unsubscribeUrl} style={small}>
          Unsubscribe
        </a>
      </body>
    </html>
  );
  return {
    subject,
    text: [body, signature, `${smallPrint}\nUnsubscribe: ${unsubscribeUrl}`].join('\n\n'),
    html: `<!doctype html>${renderToString(page)}`,
  };
}
