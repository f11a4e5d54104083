import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

interface Connection {
  /** False in airplane mode, when a call is not worth trying. */
  hasNetwork: boolean;
  /** False after a call met no backend, as behind a Wi-Fi sign-in page. */
  backendAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, backendAnswers: true }));

const online = ({ hasNetwork, backendAnswers }: Connection) => hasNetwork && backendAnswers;
export const useIsOnline = (): boolean => useConnection(online);
export const isOnline = (): boolean => online(useConnection.getState());

export function watchNetwork(): () => void {
  // NetInfo's own reachability test would call a third party; our calls are the test instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ hasNetwork: isConnected !== false }),
  );
}
