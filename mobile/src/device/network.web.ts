import type { Network } from './network';

export const network: Network = {
  onChange(listener) {
    const listening = new AbortController();
    for (const change of ['online', 'offline']) {
      window.addEventListener(change, () => listener(navigator.onLine), {
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  },
};
