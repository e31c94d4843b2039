export const scene = ({ pendingAgent }) => ({ params: { userId: pendingAgent.id } });
