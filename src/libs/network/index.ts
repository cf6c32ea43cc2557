import NetInfo from "@react-native-community/netinfo";

// Left on, the library would ask a host of its own choosing whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  let before: boolean | null = null;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (before !== null && isConnected === !before) listener(isConnected);
    before = isConnected ?? before;
  });
}
