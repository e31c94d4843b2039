import { expect, test } from 'vitest';
import { useTestServer } from './test-server';
import { EVERYONE, FEATURES, stage } from './world';

const { server, cast } = useTestServer();

const DENIALS = ['signed_out', 'not_allowed', 'verification_required', 'not_found'];

// Access is judged before input, so an empty request shows who gets past the rule.
test.each(FEATURES)(
  '$feature: each endpoint lets in exactly those whom its rule names',
  async ({ feature, endpoints }) => {
    let staged;
    for (const endpoint of endpoints) {
      staged ??= await stage(server, cast, feature);
      const expected = staged.allowed[endpoint.access];
      expect(expected, `who passes the rule ${endpoint.access}`).toBeDefined();

      const admitted = [];
      let isSpent = false;
      // Outsiders go first, before an insider's write can remove what they ask for.
      for (const caller of [...EVERYONE.filter((name) => !expected.includes(name)), ...expected]) {
        const response = await staged.send(caller, endpoint);
        expect(response.statusCode, `${endpoint.path} as ${caller}`).toBeLessThan(500);
        if (response.statusCode < 400 || !DENIALS.includes(response.json().code))
          admitted.push(caller);

        const wrote = response.statusCode < 400 && endpoint.method !== 'GET';
        isSpent ||= wrote;
        const wroteSharedRow = wrote && endpoint.path.includes(':') && expected.length <= 3;
        if (wroteSharedRow && caller !== expected.at(-1))
          staged = await stage(server, cast, feature);
      }
      expect(admitted, `${endpoint.method} ${endpoint.path}`).toEqual(expected);
      if (isSpent) staged = undefined;
    }
  },
);
