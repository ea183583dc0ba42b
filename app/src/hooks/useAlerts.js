import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as api from '../api/alerts';
import { askForNotifications, readNotificationPermission } from '../utils/notifications';
import { FLEETING, useAction, usePages } from './useServerData';

/** The list of alerts. Having it on screen clears the badge. */
export function useAlerts() {
  const queryClient = useQueryClient();
  const query = usePages('alerts', api.fetchAlerts);
  const newest = query.data?.items[0];
  const seenUpTo = useIsFocused() && newest?.unread && newest.at;
  useEffect(() => {
    if (!seenUpTo) return;
    const reloadBadge = () => queryClient.invalidateQueries({ queryKey: ['unread'] });
    api.markAlertsSeen(seenUpTo).then(reloadBadge, reloadBadge);
  }, [seenUpTo, queryClient]);
  return query;
}

export const useUnreadCount = () =>
  useQuery({ queryKey: ['unread'], queryFn: api.fetchUnreadCount }).data ?? 0;

export const useMailState = () =>
  useQuery({ queryKey: ['mailState'], queryFn: api.fetchMailState }).data;

export function useNotificationPermission() {
  const { data } = useQuery({
    queryKey: ['permission'],
    queryFn: readNotificationPermission,
    ...FLEETING,
  });
  return { permission: data, ask: useAction(askForNotifications).run };
}

function wordTestAlert({ email, caretaker, caretakerEmail }) {
  const toCaretaker = caretaker
    ? `, and to the caretaker${caretakerEmail ? '' : "'s open page"}`
    : '';
  return `Test sent to your devices${email ? ' and e-mail' : ''}${toCaretaker}.`;
}

export const useTestAlert = () => useAction(api.sendTestAlert, wordTestAlert);

export const useScans = (petId) => usePages('scans', api.fetchScans, { petId });
export const useScan = (scanId) =>
  useQuery({ queryKey: ['scan', scanId], queryFn: () => api.fetchScan(scanId) });
export const useReply = () =>
  useAction(api.replyToFinder, () => "Your reply is on the finder's page.");
