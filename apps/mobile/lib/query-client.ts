import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './errors';

// The socket decides what "online" means, and `lib/live` refetches when it or the app comes back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});
