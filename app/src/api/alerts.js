import { openLiveSocket } from '@lost-pet/common/liveSocket';
import { serverUrl } from '../config/server';
import { http } from './http';

export const listenForAlerts = (token, handlers) => openLiveSocket(serverUrl, token, handlers);

export const fetchAlerts = (params) => http.get('/api/alerts/v1', { params });
export const fetchMissedAlerts = (since, token) =>
  http.get('/api/alerts/v1/missed', { params: { since }, token });
export const fetchUnreadCount = async () => (await http.get('/api/alerts/v1/unread')).count;
export const markAlertsSeen = (upTo) => http.post('/api/alerts/v1/seen', { upTo });
export const fetchMailState = async () => (await http.get('/api/alerts/v1/email')).state;
export const sendTestAlert = (petId) => http.post('/api/alerts/v1/test', { petId });

export const fetchScans = (params) => http.get('/api/scans/v1', { params });
export const fetchScan = (scanId) => http.get(`/api/scans/v1/${scanId}`);
export const replyToFinder = ({ scanId, ...reply }) =>
  http.post(`/api/scans/v1/${scanId}/reply`, reply);
