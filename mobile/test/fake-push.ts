/** A phone that has not been asked yet, and says yes. `tap` is a tap on a system notification. */
export function fakePush({ permission = 'unasked', answer = 'granted' } = {}) {
  const token = `device-${Math.random()}`;
  const unheard = [];
  let listener;
  return {
    permission: jest.fn(async () => permission),
    askPermission: jest.fn(async () => void (permission = answer)),
    token: jest.fn(async () => token),
    forget: jest.fn(async () => {}),
    onTap(hear) {
      listener = hear;
      unheard.splice(0).forEach((tap) => hear(tap));
      return () => (listener = undefined);
    },
    tap: (tap) => (listener ? listener(tap) : unheard.push(tap)),
  };
}
