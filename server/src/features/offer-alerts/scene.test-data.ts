export const scene = () => ({
  inputs: { send: { message: 'Best and final by noon.', sellerApproved: true } },
});
