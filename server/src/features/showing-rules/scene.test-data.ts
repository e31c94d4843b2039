import { SIGNED_IN } from '../../../test/world';

export const scene = () => ({
  allowed: { signedInViewer: SIGNED_IN },
  inputs: {
    save: { approval: 'sellers', hours: { from: '9 AM', to: '6 PM' }, entryCode: '4821' },
    saveWeeklyBlocks: { weeklyBlocks: [{ weekdays: [1], from: '13:00', to: '15:00' }] },
    shareApprovalLink: { recipient: 'Olive Owner' },
  },
});
