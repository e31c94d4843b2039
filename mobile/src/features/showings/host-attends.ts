export const HOST_ATTENDS = {
  label: 'The listing agent attends',
  hint: 'The safety timer and the panic button cover only an agent who attends.',
};
