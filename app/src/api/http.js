import { SECOND } from '@lost-pet/common/time';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { serverUrl } from '../config/server';
import { currentAccount, endSession } from '../state/session';

/** What a proxy answers when the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

class ApiError extends Error {
  constructor(response) {
    const isUnreachable = !response?.status || GATEWAY_STATUSES.includes(response.status);
    super(
      isUnreachable
        ? 'Needs a connection'
        : (response.data?.error ?? `The server answered ${response.status}.`),
    );
    Object.assign(this, {
      isUnreachable,
      status: response?.status,
      fields: response?.data?.fields,
    });
  }
}

/** Resolves to the response's body. A call carries the current account's token unless given a `token`. */
export const http = create({ baseURL: serverUrl, timeout: 15 * SECOND });

http.interceptors.request.use((request) => {
  request.token ??= currentAccount()?.token;
  if (request.token) request.headers.Authorization = `Bearer ${request.token}`;
  return request;
});

async function fail({ response, config }) {
  const error = new ApiError(response);
  if (error.isUnreachable) onlineManager.setOnline(false);
  if (error.status === 401 && config.token === currentAccount()?.token) await endSession();
  throw error;
}

// A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server.
http.interceptors.response.use(
  ({ status, data }) => (status === 204 || typeof data === 'object' ? data : fail({})),
  fail,
);

/** Asks the server's own health route, and tells every query the answer. */
export async function isServerUp() {
  const isUp = await http.get('/health', { timeout: 5 * SECOND }).then(Boolean, () => false);
  onlineManager.setOnline(isUp);
  return isUp;
}

export const fetchServerSetup = () => http.get('/api/server/v1');
