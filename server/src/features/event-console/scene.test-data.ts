export const scene = ({ visit }) => ({
  params: { visitId: visit.id },
  inputs: {
    people: { order: 'readiness' },
    mark: { isStarred: true, note: 'Asked about the roof.' },
  },
});
