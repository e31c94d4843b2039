import { agentsApi } from '@open-house/contract/agents/endpoints';
import { expect, test } from 'vitest';
import { LICENSE } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { proveEmail } from '../accounts/codes.test-data';
import { grantAdmin } from '../accounts/grant-admin';

const { server, cast } = useTestServer();

test('every admin hears once that an agent is waiting, and by email if their address is proved', async () => {
  const [proved, unproved] = [await cast.signUp('buyer', 'Ada'), await cast.signUp('buyer', 'Abe')];
  for (const { email } of [proved, unproved]) await grantAdmin(server.db, email);
  await proveEmail(proved);
  const agent = await cast.agent({ status: 'pending' });
  await agent.call(agentsApi.saveProfile, { ...LICENSE, licenseNo: '9509999' });
  expect(await server.runJobs()).toEqual([]);

  for (const admin of [proved, unproved])
    expect(await noticesOf(server, admin, 'verification_requested')).toHaveLength(1);
  expect(server.messageSender.sent).toMatchObject([
    { to: proved.email, text: expect.stringContaining('/admin/agents') },
  ]);
});
