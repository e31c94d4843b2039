export const scene = ({ visit }) => ({
  params: { visitId: visit.id },
  inputs: { reportAbuse: { reason: 'abuse' } },
});
