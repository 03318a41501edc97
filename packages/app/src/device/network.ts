import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo polls a Google address on iOS. Configuring drops listeners, so it is first.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
