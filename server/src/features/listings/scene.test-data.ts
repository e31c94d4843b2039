export const scene = () => ({
  allowed: { listingEditor: ['agent'] },
  inputs: { update: { price: '490000' } },
});
