import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../types';

/** Subscribes to NetInfo for the lifetime of the process. An unknown state counts as online. */
export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);

  // NetInfo polls a Google URL by default. With polling disabled, isInternetReachable is always
  // false on iOS, so only isConnected is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => onlineStore.setState(state.isConnected !== false));

  // iOS delivers no network events to an app in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
