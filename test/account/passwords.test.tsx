import { screen } from '@testing-library/react-native';
import {
  createAccountServer,
  createMemberServer,
  EMAIL,
  getBodies,
  PASSWORD,
  renderSettings,
} from '../support/accountActions';
import { ErrorResponse } from '../support/fakeHttpClient';
import type { RenderedApp } from '../support/renderApp';

const NEW_PASSWORD = 'amber-pivot-77';

describe('password reset', () => {
  async function requestCode() {
    const app = await renderSettings(createAccountServer());
    await app.pressButton('Sign in');
    await app.fillField('Email', EMAIL);
    await app.pressButton('Forgot password?');
    await app.pressButton('Send code');
    return app;
  }

  async function confirmReset(app: RenderedApp) {
    await app.fillField('8-digit code', '4815 1623');
    await app.fillField('New password', NEW_PASSWORD);
    await app.pressButton('Save password');
  }

  test('requests a code for the email typed on sign-in', async () => {
    const app = await requestCode();

    expect(getBodies(app, 'POST /auth/password-reset')).toEqual([{ email: EMAIL }]);
    expect(screen.getByText(/^If name@example.com has an account/)).toBeOnTheScreen();
  });

  test('saves the new password and returns to sign-in', async () => {
    const app = await requestCode();

    await confirmReset(app);

    expect(getBodies(app, 'POST /auth/password-reset/confirm')).toEqual([
      { email: EMAIL, code: '48151623', newPassword: NEW_PASSWORD },
    ]);
    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('shows a wrong code beside its field', async () => {
    const app = await requestCode();
    app.server.failOnce(
      'POST /auth/password-reset/confirm',
      new ErrorResponse(400, 'invalid_code'),
    );

    await confirmReset(app);

    expect(screen.getByLabelText('8-digit code')).toHaveProp(
      'accessibilityHint',
      'That code is wrong or has expired.',
    );
  });

  test('offers a new code for the same email', async () => {
    const app = await requestCode();

    await app.pressButton('Get a new code');
    await app.pressButton('Send code');

    expect(getBodies(app, 'POST /auth/password-reset')).toEqual([
      { email: EMAIL },
      { email: EMAIL },
    ]);
  });
});

describe('password change', () => {
  async function changePassword(server = createMemberServer()) {
    const app = await renderSettings(server);
    await app.pressButton('Change password');
    await app.fillField('Current password', PASSWORD);
    await app.fillField('New password', NEW_PASSWORD);
    await app.pressButton('Save password');
    return app;
  }

  test('sends both passwords and returns to Settings', async () => {
    const app = await changePassword();

    expect(getBodies(app, 'POST /me/password')).toEqual([
      { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
    ]);
    expect(app.getPathname()).toBe('/settings');
  });

  test('names a wrong current password', async () => {
    const server = createMemberServer();
    server.failOnce('POST /me/password', new ErrorResponse(400, 'invalid_credentials'));

    await changePassword(server);

    expect(screen.getByText("That's not your current password.")).toBeOnTheScreen();
  });
});
