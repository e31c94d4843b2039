import { EVERYONE } from '../../../test/world';

export const scene = ({ agent }) => ({
  allowed: { cardViewer: EVERYONE },
  params: { agentCode: agent.agentCode },
  inputs: { setPhoto: { photoId: null } },
});
