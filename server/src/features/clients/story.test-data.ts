export function setUp({ suspect, params }) {
  params.buyerId = suspect.id;
}
