export const fakePush = () => ({});
