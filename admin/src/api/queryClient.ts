import { MutationCache, QueryClient } from '@tanstack/react-query';
import i18next from 'i18next';

import { showError } from '../components/toasts';
import { getAccountQueryKey } from './generated/@tanstack/react-query.gen';
import { client } from './generated/client.gen';
import { getProblem, isSessionError } from './problems';

const READ_TIMEOUT_MS = 15_000;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && !getProblem(error),
    },
    // A mutation that shows its own error replaces this handler.
    mutations: { networkMode: 'always', onError: showError },
  },
  // A write can change any list or sidebar count. Only the queries on screen are refetched.
  mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
});

client.instance.interceptors.request.use((config) => {
  config.headers.set('Accept-Language', i18next.language);
  config.xsrfCookieName = '__Host-tilia-csrf';
  config.xsrfHeaderName = 'X-CSRF-Token';
  // Uploads and imports take as long as their size needs.
  if (config.method === 'get') config.timeout = READ_TIMEOUT_MS;
  return config;
});

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  // The failed account query makes `SessionGate` ask for the password.
  if (isSessionError(error)) {
    void queryClient.refetchQueries({ queryKey: getAccountQueryKey() }, { cancelRefetch: false });
  }
  throw error;
});
