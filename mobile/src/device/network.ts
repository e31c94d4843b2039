import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Gives the function that stops listening. Connected does not mean that requests get through. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}

export const network: Network = {
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
