import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { CODE_REPLACED } from '@open-house/contract/standing-codes/endpoints';
import { param } from '../../access/rule';
import { AgentCard } from '../../pages/brand';
import { CoverPage } from '../../pages/cover-page';
import type { PageRoute } from '../../pages/define-pages';
import { LinkButton } from '../../pages/parts';
import { findBrandedAgent } from '../brands/branded-agent';
import { doorsOpenedBy, findStandingCode } from './standing-codes';

export const standingPage: PageRoute = {
  path: links.standingCode(':standingToken'),

  async show(context) {
    const code =
      (await findStandingCode(context, param(context, 'standingToken'))) ?? refuse(CODE_REPLACED);
    const doors = await doorsOpenedBy(context, code, context.now);
    const [first, another] = doors;
    if (first && !another) return links.door(first.id, first.qrToken);

    const agent = await findBrandedAgent(context, code.agentId);
    const heading = first ? 'Which home are you at?' : "Sign-in isn't open";
    return (
      <CoverPage title={heading} eyebrow="Welcome" heading={heading} photoId={null} brand={agent}>
        {doors.map(({ id, qrToken, address }) => (
          <a class="card" href={links.door(id, qrToken)}>
            <b>{address}</b>
          </a>
        ))}
        {!first && (
          <>
            <p class="muted">
              This sign works during an open house. If you're at one now, ask the host to switch it
              on.
            </p>
            <LinkButton href="?" label="Try again" />
            <LinkButton kind="secondary" href={links.doorCode()} label="Type a check-in code" />
          </>
        )}
        {agent && <AgentCard agent={agent} role="Your host" />}
      </CoverPage>
    );
  },
};
