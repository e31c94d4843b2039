/** For a Node process that makes much short-lived garbage, as Babel does. It collects far less often. */
export const ROOMY_HEAP = ['--min-semi-space-size=64', '--max-semi-space-size=64'];
