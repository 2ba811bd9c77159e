import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text } from '../../src/components/ui/Text';
import {
  DESCRIPTION,
  getConvertBodies,
  getDescriptionField,
  submitDescription,
} from '../support/convertActions';
import { setOnline } from '../support/fakeDevice';
import { ErrorResponse, NoResponse } from '../support/fakeHttpClient';
import { createFakeServer, createServerWithSession } from '../support/fakeServer';
import { advanceTime, renderApp } from '../support/renderApp';

describe('a successful conversion', () => {
  test('a double tap on a fresh install creates one guest and saves one conversion', async () => {
    const app = await renderApp();
    await app.fillField('Description', DESCRIPTION);
    const button = screen.getByRole('button', { name: 'Convert' });

    // Within one act, both presses arrive before the button renders as disabled.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(app.server.getRequests('POST /auth/guest')).toHaveLength(1);
    expect(app.server.account.conversions).toHaveLength(1);
  });

  test('for Sheets, the formula starts with "=" and the badge reads Sheets', async () => {
    const app = await renderApp();

    await app.selectOption('Sheets');
    await submitDescription(app);

    expect(screen.getByRole('heading', { name: 'Result' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^=SUMIF/)).toBeOnTheScreen();
    expect(screen.getByText('Sheets')).toBeOnTheScreen();
  });

  test('the formula is announced to screen readers', async () => {
    await submitDescription(await renderApp());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Formula ready: =SUMIF(A:A,"North",B:B)',
    );
  });

  test('the button is disabled while the request runs', async () => {
    const app = await renderApp();
    app.server.delayResponses('POST /convert');

    await submitDescription(app);

    expect(screen.getByRole('button', { name: 'Converting…' })).toBeDisabled();
  });

  test('the privacy note names the AI provider', async () => {
    const server = createFakeServer();
    server.handlers['GET /capabilities'] = () => ({ aiProvider: 'anthropic' });

    await renderApp({ server });

    expect(screen.getByText(/goes to Anthropic and is never used for training/)).toBeOnTheScreen();
  });

  test('the privacy note disappears after the first conversion', async () => {
    const app = await renderApp();

    await submitDescription(app);
    await app.pressButton('New');

    expect(screen.queryByText(/never used for training/)).toBeNull();
  });
});

describe('input', () => {
  test('no session is created before the first conversion', async () => {
    const app = await renderApp();

    await app.openTab('History');

    expect(app.server.getRequests().map(({ route }) => route)).toEqual(['GET /capabilities']);
  });

  test('the target is remembered after a restart', async () => {
    const app = await renderApp();

    await app.selectOption('Numbers');
    await app.restart();

    expect(screen.getByRole('radio', { name: 'Numbers' })).toBeChecked();
  });

  test("a new device starts on the account's last target", async () => {
    await renderApp({ server: createServerWithSession({ lastTarget: 'sheets' }) });

    expect(screen.getByRole('radio', { name: 'Sheets' })).toBeChecked();
  });

  test('typed text survives a restart', async () => {
    const app = await renderApp();

    await app.fillField('Description', 'count the');
    await app.restart();

    expect(getDescriptionField()).toHaveDisplayValue('count the');
  });

  test('an example fills the description', async () => {
    const app = await renderApp();

    await app.pressButton('Look up E2 in A and return C');

    expect(getDescriptionField()).toHaveDisplayValue('Look up E2 in A and return C');
  });

  test('Undo restores typed text that an example replaced', async () => {
    const app = await renderApp();
    await app.fillField('Description', 'my own words');

    await app.pressButton('Look up E2 in A and return C');
    await app.pressButton('Undo');

    expect(getDescriptionField()).toHaveDisplayValue('my own words');
  });

  test.each([
    ['  ab  ', 'Describe your formula in at least 3 characters.'],
    ['x'.repeat(502), "That's 2 characters too many."],
  ])('a description of an invalid length is not sent (%#)', async (description, message) => {
    const app = await renderApp();

    await submitDescription(app, description);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getConvertBodies(app)).toEqual([]);
  });

  test('an emoji counts as one character, as on the server', async () => {
    const app = await renderApp();

    await app.fillField('Description', ` ${'📊'.repeat(500)} `);

    expect(screen.getByText('500/500')).toBeOnTheScreen();
  });

  test('autocorrect and capitalization are off', async () => {
    await renderApp();

    expect(getDescriptionField().props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
    });
  });

  test('a keystroke renders only the description card', async () => {
    const app = await renderApp();
    await app.fillField('Description', 'sum');
    // A component that renders passes a new props object to each of its Text elements.
    const listTextProps = () => screen.UNSAFE_getAllByType(Text).map((text) => text.props);
    const previousProps = new Set(listTextProps());

    fireEvent.changeText(getDescriptionField(), 'sum B');
    await advanceTime();

    const renderedProps = listTextProps().filter((props) => !previousProps.has(props));
    expect(renderedProps.map((props) => props['aria-label'])).toEqual(['Characters: 5 of 500']);
  });

  test('the Convert button works from the bar above the open keyboard', async () => {
    const keyboardHook = jest.mocked(useKeyboardState);
    const closedKeyboardHook = keyboardHook.getMockImplementation();
    keyboardHook.mockImplementation((select) =>
      select?.({ isVisible: true, height: 300 } as never),
    );
    const app = await renderApp();

    await submitDescription(app);
    keyboardHook.mockImplementation(closedKeyboardHook);

    expect(getConvertBodies(app)).toHaveLength(1);
  });
});

describe('a failed conversion', () => {
  async function submitWithFailure(failure: object) {
    const app = await renderApp({ server: createServerWithSession({ usedCount: 2 }) });
    app.server.failOnce('POST /convert', failure);
    await submitDescription(app);
    return app;
  }

  test('offline, the message appears, the text is kept and the counter is unchanged', async () => {
    const app = await renderApp({ server: createServerWithSession({ usedCount: 2 }) });

    act(() => setOnline(false));
    await submitDescription(app);

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(getDescriptionField()).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByText('3 conversions left today')).toBeOnTheScreen();
  });

  test('a first conversion that failed offline succeeds once online', async () => {
    setOnline(false);
    const app = await renderApp();
    await submitDescription(app);

    act(() => setOnline(true));
    await app.pressButton('Convert');

    expect(app.server.account.conversions).toHaveLength(1);
  });

  test.each([
    ['a timeout', new ErrorResponse(504, 'generation_timeout')],
    ['a failed generation', new ErrorResponse(502, 'generation_failed')],
    ['an unreachable server', new NoResponse()],
  ])('%s offers a retry and keeps the text and the counter', async (_name, failure) => {
    await submitWithFailure(failure);

    expect(screen.getByText("Couldn't generate, try again")).toBeOnTheScreen();
    expect(getDescriptionField()).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByText('3 conversions left today')).toBeOnTheScreen();
  });

  test.each([
    [{ unrecognizedText: 'pretty' }, "We didn't understand “pretty”."],
    [{ question: 'Which column holds the dates?' }, 'Which column holds the dates?'],
    [{ ambiguousText: '3/4/2026' }, /“3\/4\/2026” can be read in two ways/],
    [
      { diagnostics: [{ code: 'unsupported_function', parameters: { functionName: 'SUMM' } }] },
      /SUMM/,
    ],
    [{}, 'Say what to calculate and which columns or cells to use.'],
  ])('a refusal with the details %j shows its reason', async (details, expectedText) => {
    await submitWithFailure(new ErrorResponse(400, 'rephrase', { details } as never));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a refusal's suggestion fills the description", async () => {
    const details = { suggestion: 'count A where B is Late' };
    const app = await submitWithFailure(new ErrorResponse(400, 'rephrase', { details }));

    await app.pressButton(/count A where B is Late/);

    expect(getDescriptionField()).toHaveDisplayValue('count A where B is Late');
  });

  test('a retry without a response repeats the requestId, also after a restart', async () => {
    const app = await submitWithFailure(new NoResponse());

    await app.restart();
    await app.pressButton('Convert');

    const [first, second] = getConvertBodies(app);
    expect(second).toEqual(first);
  });

  test('a changed input gets a new requestId', async () => {
    const app = await submitWithFailure(new NoResponse());

    await app.selectOption('Sheets');
    await app.pressButton('Convert');

    const [first, second] = getConvertBodies(app);
    expect(second?.requestId).not.toBe(first?.requestId);
  });

  test('an answered input gets a new requestId', async () => {
    const app = await renderApp();
    await submitDescription(app);

    await app.pressButton('Edit');
    await app.pressButton('Convert');

    expect(new Set(getConvertBodies(app).map((body) => body.requestId)).size).toBe(2);
  });
});
