import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { Layout } from '../server/src/pages/layout';
import { Badge } from '../server/src/pages/parts';
import { sendPage } from '../server/src/pages/send-page';
import type { OnSent, Sent } from './stand-ins/sent';

export const SENT_PATH = '/dev/sent';

const MOST_KEPT = 200;
const CHANNEL_NAMES = { sms: 'Text', email: 'Email', push: 'Push', crm: 'Lead' };
const STYLES = 'iframe{width:100%;height:480px;border:0;background:#fff}';

type Entry = Sent & { time: string };

function SentCard({ entry }: { entry: Entry }): VNode {
  const { channel, to, time, subject, text, html, fromName, replyTo, headers } = entry;
  const lines = { To: to, From: fromName, 'Reply-To': replyTo, ...headers };
  return (
    <article class="card tight">
      <p class="row small muted">
        <Badge label={CHANNEL_NAMES[channel]} /> {time}
      </p>
      {Object.entries(lines).map(
        ([name, value]) => value && <p key={name} class="small muted">{`${name}: ${value}`}</p>,
      )}
      <b>{subject}</b>
      <p class="prose">
        {text.split(/(https?:\/\/\S+)/).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <a key={index} href={part}>
              {part}
            </a>
          ),
        )}
      </p>
      {html && (
        <iframe
          title="As HTML"
          sandbox="allow-top-navigation-by-user-activation"
          srcdoc={`<base target="_top">${html}`}
        />
      )}
    </article>
  );
}

/** The page that shows what the fake senders were given, newest first. */
export function sentPage(): { add: OnSent; mount(app: FastifyInstance): void } {
  let entries: Entry[] = [];
  const page = (): VNode => (
    <Layout title="Sent" styles={STYLES}>
      <h1>Sent</h1>
      <p class="muted">
        The emails, texts and pushes that would have gone out since this server started. Reload for
        new ones.
      </p>
      {entries.map((entry, index) => (
        <SentCard key={index} entry={entry} />
      ))}
    </Layout>
  );
  return {
    add(sent) {
      const entry = { ...sent, time: new Date().toLocaleTimeString() };
      entries = [entry, ...entries].slice(0, MOST_KEPT);
    },
    mount(app) {
      app.get(SENT_PATH, { schema: { hide: true } }, (_, response) => sendPage(response, page()));
    },
  };
}
