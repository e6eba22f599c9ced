import { addNetworkStateListener } from 'expo-network';

/** Returns a function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  let wasOnline = false;
  const subscription = addNetworkStateListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isInternetReachable ?? isConnected ?? false;
    // Android also reports each change in a connection that never dropped.
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
  return () => subscription.remove();
}
