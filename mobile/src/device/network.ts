import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

export interface Network {
  /** Gives the function that stops listening. Connected does not mean that requests get through. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}

const phoneNetwork: Network = {
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};

const browserNetwork: Network = {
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

export const network = Platform.OS === 'web' ? browserNetwork : phoneNetwork;
