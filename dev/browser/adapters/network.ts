import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '@/platform/types';
import { usePreviewSettings } from '../previewSettings';

function readIsOnline(): boolean {
  return navigator.onLine && usePreviewSettings.getState().connection === 'online';
}

const onlineStore = createStore(readIsOnline);

function updateOnlineStore(): void {
  onlineStore.setState(readIsOnline());
}

window.addEventListener('online', updateOnlineStore);
window.addEventListener('offline', updateOnlineStore);
usePreviewSettings.subscribe(updateOnlineStore);

export const network: NetworkMonitor = {
  isOnline: onlineStore.getState,
  subscribe: onlineStore.subscribe,
};
