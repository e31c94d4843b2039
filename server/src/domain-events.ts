// How a feature tells those above it what happened, without knowing who they are.
import type { Context } from './services';

/** Declared in the `domain-events.ts` of the feature that emits it. */
export interface DomainEvent<Payload> {
  readonly name: string;
  /** Never set: it carries the type. */
  readonly payload?: Payload;
}

export interface Subscription {
  readonly event: DomainEvent<unknown>;
  readonly handle: (context: Context, payload: never) => Promise<unknown>;
}

export function on<Payload>(
  event: DomainEvent<Payload>,
  handle: (context: Context, payload: NoInfer<Payload>) => Promise<unknown>,
): Subscription {
  return { event, handle };
}

/**
 * Call it in the transaction of the change, so that a subscriber's refusal undoes it. The highest
 * feature hears first, and can act before those that it stands on do.
 */
export async function emit<Payload>(
  context: Context,
  event: DomainEvent<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  for (const subscription of context.subscriptions)
    if (subscription.event === event) await subscription.handle(context, payload as never);
}
