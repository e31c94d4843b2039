export const scene = () => ({ inputs: { estimate: { state: 'NY', price: '500000' } } });
