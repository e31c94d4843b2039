/** To three figures, as a pin has room for: "850", "689K" or "1.1M". */
export function formatRoughly(amount: number): string {
  const rounded = Number(amount.toPrecision(3));
  if (rounded >= 1e6) return `${rounded / 1e6}M`;
  return rounded >= 1e3 ? `${rounded / 1e3}K` : String(rounded);
}
