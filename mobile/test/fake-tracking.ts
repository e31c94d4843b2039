export const fakeTracking = () => ({});
