import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { listenForAlerts } from '../api/alerts';
import { isServerUp } from '../api/http';
import { catchUp, receivePush } from '../state/alertFeed';
import { sendOutbox } from '../state/outbox';
import { endSession, reloadScreens } from '../state/session';
import { resumeTracking } from '../state/walkRecorder';

const PROBE_MS = 3000;

// Being online means that the server answers, whatever the browser believes.
onlineManager.setEventListener(() => {});

function stayInTouch(account) {
  let isBehind = false;
  function exchangeNews() {
    isBehind = false;
    catchUp(account).catch(() => (isBehind = true));
    sendOutbox(account);
  }

  const socket = listenForAlerts(account.token, {
    onReady() {
      onlineManager.setOnline(true);
      exchangeNews();
      reloadScreens();
    },
    onPush(push) {
      receivePush(account, push);
      reloadScreens();
    },
    onRefresh: reloadScreens,
    onRefused: endSession,
  });

  function wake() {
    socket.check();
    exchangeNews();
  }

  const probe = setInterval(() => {
    if (!onlineManager.isOnline()) isServerUp();
    else if (isBehind) exchangeNews();
  }, PROBE_MS);
  const stopWatchingServer = onlineManager.subscribe((isOnline) => isOnline && wake());
  const listeners = [
    addNetworkStateListener(isServerUp),
    AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      wake();
      resumeTracking();
    }),
  ];
  exchangeNews();

  return () => {
    socket.close();
    clearInterval(probe);
    stopWatchingServer();
    listeners.forEach((listener) => listener.remove());
  };
}

/** Keeps alerts coming in and edits going out, through dropped connections and suspensions. */
export const useStayInTouch = (account) => useEffect(() => stayInTouch(account), [account]);
