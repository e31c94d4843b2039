const WHOM_THE_HOST_SERVES =
  'The host works for the seller, not for you, and may tell the seller what you say. You may have your own agent.';

/** What each state adds. No lawyer has reviewed these, and none replaces the state's own form. */
const STATE_ADDITIONS: Readonly<Record<string, string>> = {
  CT: "Ask for Connecticut's agency disclosure before you discuss your own needs.",
  FL: 'In Florida the host may instead be a transaction broker, who gives limited representation. Ask which, and for the brokerage relationship notice, before you share anything confidential.',
  MA: 'Ask for the Massachusetts licensee-consumer relationship form before you discuss this home one to one.',
  ME: "Ask for Maine's brokerage relationships form before you discuss your own needs.",
  NH: 'In New Hampshire, keep anything confidential for an agent who represents you.',
  NY: "New York's fair housing laws protect you from discrimination. Ask to see the state's fair housing notice, and for its agency and anti-discrimination forms.",
  RI: "Rhode Island's relationship disclosure comes before anything confidential, such as your assets or your reasons for buying. Ask for it before you answer the optional questions.",
  VT: "Vermont's mandatory consumer disclosure comes before anything confidential. Ask for it before you answer the optional questions.",
};

/** The notice that visitors read at the door: on the page, the kiosk and the printed sign. */
export function agencyNotice(state: string): string {
  return `${WHOM_THE_HOST_SERVES} ${STATE_ADDITIONS[state] ?? ''}`.trim();
}
