import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/types';
import { createTestServices } from './createTestServices';
import { createFakeServer, type FakeServer } from './fakeServer';

interface RenderOptions {
  server?: FakeServer;
  /** Replaces the default test services. */
  services?: Partial<Services>;
  url?: string;
}

/** Advances the fake timers, and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, with its real routes, store and translations. */
export async function renderApp(options: RenderOptions = {}) {
  const { server = createFakeServer(), url = '/' } = options;
  const services = { ...createTestServices(server), ...options.services };

  const router = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The first round loads the store, the second delivers the first responses.
  await advanceTime();
  await advanceTime();

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  async function press(role: 'button' | 'tab' | 'radio' | 'link', name: string | RegExp) {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime();
  }

  return {
    server,
    services,
    user,
    getPathname: router.getPathname,
    pressButton: (name: string | RegExp) => press('button', name),
    selectOption: (name: string | RegExp) => press('radio', name),
    openTab: (name: string) => press('tab', name),

    /** Replaces the text of the field with that label. */
    async fillField(label: string, text: string) {
      await user.paste(screen.getByLabelText(label), text);
      await advanceTime();
    },

    /** Discards memory, and starts again with the same storage and server. */
    async restart(restartUrl = '/'): Promise<void> {
      screen.unmount();
      await renderApp({ server, services, url: restartUrl });
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
