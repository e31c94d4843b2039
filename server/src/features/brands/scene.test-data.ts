import { brandsApi } from '@open-house/contract/brands/endpoints';
import { uploadPicture } from './picture.test-data';

export async function scene({ agent, teamLead, teamId }) {
  await agent.call(brandsApi.save, { logoId: await uploadPicture(agent) });
  await teamLead.call(brandsApi.saveForTeam, { teamId, photoId: await uploadPicture(teamLead) });
  return { inputs: { save: { color: '#1B3A6B' } } };
}
