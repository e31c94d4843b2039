/** What ranks a visitor. Each is something that they said or did, and that the host can see. */
export const SIGNALS = {
  strong_interest: { label: 'Strong interest', points: 4 },
  preapproved: { label: 'Preapproved', points: 3 },
  closing_soon: { label: 'Buying within 3 months', points: 2 },
  returning: { label: 'Came back', points: 2 },
  closing_later: { label: 'Buying within 6 months', points: 1 },
  some_interest: { label: 'Maybe interested', points: 1 },
  rated_highly: { label: 'Rated it highly', points: 1 },
  no_interest: { label: 'Not interested', points: -4 },
  not_buying: { label: 'Not here to buy', points: -20 },
  left_out: { label: 'Left out', points: -50 },
};
export type Signal = keyof typeof SIGNALS;

/** The points that each takes. */
export const READINESS = { Hot: 5, Warm: 3 };
export type Readiness = keyof typeof READINESS;

export function readinessOf(signals: readonly Signal[]): Readiness | null {
  const points = signals.reduce((sum, signal) => sum + SIGNALS[signal].points, 0);
  if (points >= READINESS.Hot) return 'Hot';
  return points >= READINESS.Warm ? 'Warm' : null;
}
