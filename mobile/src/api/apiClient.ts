import axios, { AxiosError, type AxiosResponse, getAdapter } from 'axios';
import i18next from 'i18next';

import { useConnectionStore } from '../storage/connectionStore';
import { useSettingsStore } from '../storage/settingsStore';
import { isUnreachableError } from './errors';
import { client } from './generated/client.gen';
import { addStallTimeout } from './stallTimeout';

const sendRequest = addStallTimeout(getAdapter(axios.defaults.adapter));

let apiUrl = '';

export function configureApiClient(url: string): void {
  apiUrl = url.replace(/\/$/, '');
}

export function getApiUrl(): string {
  return apiUrl;
}

/** A captive portal answers any request with its own page, which must not count as data. */
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  if (response.status === 204 || (typeof response.data === 'object' && response.data !== null)) {
    return response;
  }
  throw new AxiosError('response body is not JSON', AxiosError.ERR_NETWORK, response.config);
}

function recordUnreachableServer(error: unknown): never {
  if (isUnreachableError(error)) useConnectionStore.setState({ isServerReachable: false });
  throw error;
}

// Set per request: the generated query keys contain the client's `baseURL`, and are persisted.
client.instance.interceptors.request.use((config) => {
  config.baseURL = apiUrl;
  config.adapter = sendRequest;
  config.headers.set('Accept-Language', i18next.language);
  config.headers.set('X-Install-Id', useSettingsStore.getState().installId);
  return config;
});
client.instance.interceptors.response.use(rejectForeignResponse);
client.instance.interceptors.response.use(undefined, recordUnreachableServer);

/** Asks the server whether it is ready. Only this ends the offline state, so it cannot flap. */
export async function probeServer(): Promise<void> {
  const isServerReachable = await client.instance.get('/health/ready').then(
    (response) => response.status === 204,
    () => false,
  );
  useConnectionStore.setState({ isServerReachable });
}
