/** The states that agents may join from until an admin sets `agent_regions`, and when offline. */
export const DEFAULT_AGENT_REGIONS = ['MA', 'CT', 'RI', 'NH', 'VT', 'ME', 'NY', 'FL'];
