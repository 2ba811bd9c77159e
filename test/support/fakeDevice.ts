type ConnectionListener = (connection: { isConnected: boolean }) => void;

const DEFAULTS = {
  isOnline: true,
  clipboardText: '',
  locales: [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }],
  calendars: [{ uses24hourClock: false }],
};

/** The phone that the mocked native modules report. Reset before each test. */
export const device = { ...DEFAULTS };

const connectionListeners = new Set<ConnectionListener>();

export function resetDevice() {
  Object.assign(device, DEFAULTS);
}

/** Wrap in `act` once the app is rendered. */
export function setOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  connectionListeners.forEach((listener) => listener({ isConnected: isOnline }));
}

/** Call before rendering. */
export function setDeviceLocale(languageTag: string, { uses24hourClock = true } = {}) {
  const [languageCode = '', regionCode = ''] = languageTag.split('-');
  const decimalSeparator = (1.5).toLocaleString(languageTag).charAt(1);

  device.locales = [{ languageCode, regionCode, decimalSeparator }];
  device.calendars = [{ uses24hourClock }];
}

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener: ConnectionListener) {
    connectionListeners.add(listener);
    listener({ isConnected: device.isOnline });
    return () => connectionListeners.delete(listener);
  },
};

export const localization = {
  getLocales: () => device.locales,
  useLocales: () => device.locales,
  getCalendars: () => device.calendars,
  useCalendars: () => device.calendars,
};

export const clipboard = {
  async setStringAsync(text: string) {
    device.clipboardText = text;
    return true;
  },
};
