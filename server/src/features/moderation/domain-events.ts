import { on, type DomainEvent, type Subscription } from '../../domain-events';
import type { Context } from '../../services';

export const hidingDecided: DomainEvent<{ kind: string; subjectId: string; isHidden: boolean }> = {
  name: 'hidingDecided',
};

/** The subscription of a feature that files reports of this kind. The thing may be gone by now. */
export function onHiding(
  kind: string,
  setHidden: (context: Context, subjectId: string, isHidden: boolean) => Promise<void>,
): Subscription {
  return on(hidingDecided, async (context, decision) => {
    if (decision.kind === kind) await setHidden(context, decision.subjectId, decision.isHidden);
  });
}
