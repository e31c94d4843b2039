import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Gives the function that stops listening. Connected does not mean that requests get through. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}

export const network: Network = {
  onChange(listener) {
    let lastState: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android reports the same state again at every change of bandwidth or signal strength.
      const state = [type, isConnected, isInternetReachable].join();
      if (state === lastState) return;
      lastState = state;
      listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
};
