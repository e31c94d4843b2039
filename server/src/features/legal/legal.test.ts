import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

describe('with no pages of their own', () => {
  const { server } = useTestServer({ operator: { supportEmail: 'help@example.test' } });

  test.each([
    ['/privacy', 'Whoever runs this server can read its database'],
    ['/terms', 'Reply HELP for help or STOP to opt out.'],
    ['/support', 'href="mailto:help@example.test"'],
    ['/account-deletion', 'Sign in to delete it'],
  ])('the operator serves a plain %s to anyone', async (path, words) => {
    const page = await server.app.inject(path);
    expect(page).toMatchObject({ statusCode: 200, body: expect.stringContaining(words) });
  });
});

describe('with their own', () => {
  const site = 'https://example.test';
  const { server } = useTestServer({
    operator: {
      privacyUrl: `${site}/privacy`,
      termsUrl: `${site}/terms`,
      supportUrl: `${site}/support`,
    },
  });

  test.each(['/privacy', '/terms', '/support'])('%s leads there', async (path) => {
    const { statusCode, headers } = await server.app.inject(path);
    expect([statusCode, headers.location]).toEqual([303, site + path]);
  });
});
