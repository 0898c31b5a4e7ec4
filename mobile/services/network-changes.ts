import NetInfo from '@react-native-community/netinfo';

// By default NetInfo asks a Google host whether the internet is there. Our socket knows better.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: true });

/** Calls back when the device loses, gains or changes its network. */
export function onNetworkChange(listener: () => void): () => void {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && network !== known) listener();
    known = network;
  });
}
