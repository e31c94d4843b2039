import { expect, test } from 'vitest';
import { KEEPING_PLANS } from './kept-plans';
import { useTestServer } from './test-server';
import { EVERYONE, FEATURES, stage } from './world';

const { server, cast } = useTestServer(KEEPING_PLANS);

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
      async function admits(caller) {
        const response = await staged.send(caller, endpoint);
        expect(response.statusCode, `${endpoint.path} as ${caller}`).toBeLessThan(500);
        isSpent ||= response.statusCode < 400 && endpoint.method !== 'GET';
        return response.statusCode < 400 || !DENIALS.includes(response.json().code);
      }
      // Outsiders go first, before an insider's write can remove what they ask for.
      for (const caller of [...EVERYONE.filter((name) => !expected.includes(name)), ...expected]) {
        if (await admits(caller)) admitted.push(caller);
        else if (isSpent) {
          staged = await stage(server, cast, feature);
          if (await admits(caller)) admitted.push(caller);
        }
      }
      expect(admitted, `${endpoint.method} ${endpoint.path}`).toEqual(expected);
      if (isSpent) staged = undefined;
    }
  },
);
