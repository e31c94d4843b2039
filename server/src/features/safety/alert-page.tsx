import { firstNameOf } from '@open-house/contract/contacts/first-name';
import { links } from '@open-house/contract/core/links';
import { formatPhone } from '@open-house/contract/core/phone';
import type { Instant } from '@open-house/contract/core/time';
import { formatPlace } from '@open-house/contract/listings/listing';
import {
  ALERT_KINDS,
  alertWords,
  describeFiring,
  describePoint,
  EMERGENCY_NUMBER,
  isEmergency,
  LONG_HEADLINE,
  type SharedAlert,
} from '@open-house/contract/safety/alert';
import { formatPosition, mapLink } from '@open-house/contract/safety/whereabouts';
import type { VNode } from 'preact';
import { param } from '../../access/rule';
import type { PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { LinkButton } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { findAlertByToken } from './shared-alert';

const REFRESH_SECONDS = 30;

const STYLES = `
header{display:grid;gap:8px;padding:24px 20px;border-radius:16px}
.emergency{background:var(--danger);color:var(--onDanger)}
`;

interface AlertProps {
  alert: SharedAlert;
  now: Instant;
}

function CallEmergency(): VNode {
  return (
    <LinkButton kind="danger" href={`tel:${EMERGENCY_NUMBER}`} label={`Call ${EMERGENCY_NUMBER}`} />
  );
}

function Whereabouts({ alert, now }: AlertProps): VNode {
  const { home, point } = alert;
  const map = mapLink(alert);
  return (
    <section class="card">
      {home && (
        <div>
          <h2>{home.address}</h2>
          <p class="muted">{formatPlace(home)}</p>
        </div>
      )}
      <div class="small">
        {point && <b>{formatPosition(point)}</b>}
        <p class="muted">{describePoint(alert, now)}</p>
      </div>
      {map && <LinkButton kind="secondary" href={map} label="Open the map" />}
    </section>
  );
}

function AlertPage({ alert, now }: AlertProps): VNode {
  const { headline, advice } = alertWords(alert);
  const isUrgent = isEmergency(alert);
  return (
    <Layout title={headline} styles={STYLES}>
      <header class={isUrgent ? 'emergency' : 'positive'}>
        <b class="small">{alert.clearedAt ? 'All clear' : ALERT_KINDS[alert.kind]}</b>
        <h1 class={headline.length > LONG_HEADLINE ? 'title' : 'display'}>{headline}</h1>
        <p class="small">
          <WholeTimes>{describeFiring(alert, now)}</WholeTimes>
        </p>
      </header>
      <p>{advice}</p>
      {alert.agentPhone && (
        <LinkButton
          href={`tel:${alert.agentPhone}`}
          label={`Call ${firstNameOf(alert.agentName)}`}
        />
      )}
      {isUrgent && (
        <>
          <CallEmergency />
          <Whereabouts alert={alert} now={now} />
          <p class="small muted">
            {alert.agentPhone && `Their number is ${formatPhone(alert.agentPhone)}. `}This page
            updates every {REFRESH_SECONDS} seconds.
          </p>
        </>
      )}
    </Layout>
  );
}

/** A text can get through where data cannot, so an unknown link may well be a real alert. */
function NoDetailsPage(): VNode {
  const title = 'No details for this alert';
  return (
    <Layout title={title} styles={STYLES}>
      <header class="warning">
        <h1>{title}</h1>
        <p>Either the link has expired, or the sender's phone has not reached us yet.</p>
      </header>
      <p>
        If the text is recent, treat it as real. Call the sender. If they don't answer, call{' '}
        {EMERGENCY_NUMBER} and give the address in the text.
      </p>
      <CallEmergency />
    </Layout>
  );
}

export const alertPage: PageRoute = {
  path: links.panicAlert(':alertToken'),
  async show(context) {
    const alert = await findAlertByToken(context, param(context, 'alertToken'));
    if (!alert || isEmergency(alert)) context.response.header('refresh', REFRESH_SECONDS);
    if (alert) return <AlertPage alert={alert} now={context.now} />;
    context.response.status(404);
    return <NoDetailsPage />;
  },
};
