export const scene = () => ({ inputs: { switchFor: { isOn: true }, replace: {} } });
