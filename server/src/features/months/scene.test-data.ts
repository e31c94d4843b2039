export function scene({ event }) {
  const input = { month: event.start.slice(0, 7) };
  return { inputs: { mine: input, ofTeam: input } };
}
