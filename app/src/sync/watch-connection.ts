import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {getHealth} from '@supply/contract/service';
import {SECOND} from '@supply/contract/time';
import {API_URL} from '../device/api-address';
import {checkConnection} from '../services/http';

const OFFLINE_CHECK_MS = 4 * SECOND;

/** Feeds React Query's online and focus state, which the rest of the app reads. Returns the stop. */
export function watchConnection() {
  // NetInfo's own check would call Google. Its events only prompt ours.
  NetInfo.configure({
    reachabilityUrl: API_URL + getHealth.path,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener(() => NetInfo.addEventListener(() => void checkConnection()));
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      void checkConnection();
    }
  });
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void checkConnection();
    }
  }, OFFLINE_CHECK_MS);
  return () => {
    appState.remove();
    clearInterval(timer);
  };
}
