import { useEffect, useState } from 'react';
import { loadStore, type AppStore } from '../redux/store';
import { useServices } from './useServices';

/** Returns null while loading, and throws a failure to the error boundary. */
export function useLoadedStore(): AppStore | null {
  const services = useServices();
  const [result, setResult] = useState<{ store: AppStore } | { error: unknown } | null>(null);

  useEffect(() => {
    loadStore(services).then(
      (store) => setResult({ store }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  if (result && 'error' in result) throw result.error;
  return result?.store ?? null;
}
