import { adminApi } from '@open-house/contract/admin/endpoints';
import { follow, sees, tap, test } from './support/fixtures';

test('an admin who became an agent keeps their tools, and is warned before a region goes', async ({
  cast,
  open,
}) => {
  const admin = await cast.admin();
  await admin.call(adminApi.setRole, { userId: admin.id, role: 'agent' });
  const page = await open(admin);
  await tap(page, 'Admin');
  await follow(page, 'Agent regions');
  await tap(page, 'Vermont', 'checkbox');
  await sees(page, 'Agents will no longer be able to list homes in Vermont');
});
