import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { connectivityChanged } from '../redux/deviceSlice';
import { useAppDispatch } from '../redux/hooks';
import { useServices } from './useServices';

/** Reports the connection and the return to the foreground, both of which trigger refetches. */
export function useConnectivitySync(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();

  useEffect(() => {
    // The default reachability URL is a third party's.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityTest: async (response) => response.ok,
    });

    return setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
      let wasReachable = true;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((connection) => {
        const isOffline = connection.isConnected === false;
        const isReachable = !isOffline && connection.isInternetReachable !== false;

        dispatch(connectivityChanged({ isOffline }));
        if (isReachable && !wasReachable) dispatch(onOnline());
        wasReachable = isReachable;
      });

      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') dispatch(onFocus());
      });

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    });
  }, [apiUrl, dispatch]);
}
