import NetInfo from '@react-native-community/netinfo';

// The reachability probe contacts a third-party host. Firestore's own listeners show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
