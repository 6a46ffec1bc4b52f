import NetInfo from '@react-native-community/netinfo';

// The reachability probe contacts a third-party host. Firestore's own listeners show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `networkId` differs between Wi-Fi and cellular, and between Wi-Fi networks that assign different addresses. */
const toNetwork = ({ isConnected, type, details }) => ({
  isOnline: isConnected !== false,
  networkId: `${type}:${details?.ipAddress ?? ''}`,
});

export const connectivity = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetwork(state))),

  /** Bypasses NetInfo's cached state, which is stale after the app was suspended. */
  fetchNetwork: async () => toNetwork(await NetInfo.refresh()),
};
