import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** setTimeout fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Returns whether `isoTime` is in the past, and renders again at that time. */
export function useHasPassed(isoTime: string | null | undefined): boolean {
  const time = isoTime ? Date.parse(isoTime) : Infinity;

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function scheduleNotification(): void {
        notify();
        clearTimeout(timer);
        const delayMs = time - Date.now();
        if (delayMs > 0 && Number.isFinite(delayMs)) {
          timer = setTimeout(scheduleNotification, Math.min(delayMs, MAX_DELAY_MS));
        }
      }

      scheduleNotification();
      // Timers do not advance while the app is suspended.
      const subscription = AppState.addEventListener('change', scheduleNotification);

      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [time],
  );

  return useSyncExternalStore(subscribe, () => Date.now() >= time);
}
