import { expect, test } from 'vitest';
import { cautions, describeSellersView, reasonToHoldBack } from './privacy-advice';

const anonymouslyAt = (type, doorstep) => ({
  doorstep: { event: { type }, ...doorstep },
  isCurrent: true,
  anonymous: true,
  hasAgent: true,
});

test("a stranger's open house needs no caution, and shares the answers", () => {
  const at = anonymouslyAt('open_house');
  expect([cautions(at), reasonToHoldBack(at)]).toEqual([[], null]);
});

test("the caution about one's own agent does not depend on having answers", () => {
  const at = anonymouslyAt('open_house', { hostIsOwnAgent: true, metHostByName: true });
  expect(cautions(at)).toEqual([expect.stringContaining('none of your likes or notes')]);
  expect(reasonToHoldBack(at)).toContain('held back');
});

test('an anonymous showing counts as a named visit to the host who booked it', () => {
  const at = anonymouslyAt('private', { metHostAnonymously: true });
  expect(cautions(at)).toEqual([
    expect.stringContaining('The agent knows who asked'),
    expect.stringContaining('could give you away too'),
  ]);
  expect(reasonToHoldBack(at)).toContain('could tie that visit to your name');
  expect(describeSellersView(at)).not.toContain('Neither');
});
