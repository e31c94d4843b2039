import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';

export async function inviteByLink(agent, closingId, role, sendTo) {
  const link = await agent.call(closingLinksApi.invite, {
    closingId,
    role,
    recipient: 'Lee Linked',
    sendTo,
  });
  return { ...link, linkToken: link.url.split('/').at(-1) };
}
