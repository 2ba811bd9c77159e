import { screen } from '@testing-library/react-native';
import { CODE_COLORS } from '../../src/components/ui/theme';
import type { Step } from '../../src/services/api/schema';
import { renderResult } from '../support/convertActions';
import { ErrorResponse } from '../support/fakeHttpClient';
import { FREE_ENTITLEMENT, PREMIUM_ENTITLEMENT } from '../support/fixtures';

const FORMULA = '=ROUND(SUM(B:B),2)';

const STEPS: Step[] = [
  {
    order: 1,
    part: 'SUM(B:B)',
    text: 'Adds column B.',
    tokenRange: { start: 3, end: 7 },
    exampleValue: { type: 'number', value: 10.456 },
  },
  {
    order: 2,
    part: 'ROUND(SUM(B:B),2)',
    text: 'Rounds the total.',
    tokenRange: { start: 1, end: 10 },
    exampleValue: null,
  },
];

function renderPremiumResult() {
  return renderResult({ formula: FORMULA }, { entitlement: PREMIUM_ENTITLEMENT, steps: STEPS });
}

function getHighlightedText() {
  return screen
    .getByLabelText(FORMULA)
    .findAll(
      ({ type, props }) =>
        String(type) === 'Text' && props.style?.backgroundColor === CODE_COLORS.highlight,
    )
    .map((segment) => segment.props.children)
    .join('');
}

test('Explain opens Paywall for a free user', async () => {
  const app = await renderResult();

  await app.pressButton('Explain');

  expect(app.getPathname()).toBe('/paywall');
});

test('a premium user sees the steps, and reopening shows them without a new request', async () => {
  const app = await renderPremiumResult();
  await app.pressButton('Explain');
  expect(screen.getByText('Adds column B.')).toBeOnTheScreen();

  await app.pressButton('Back');
  await app.pressButton('Explain');

  expect(screen.getByText('Adds column B.')).toBeOnTheScreen();
  expect(app.server.getRequests('POST /conversions/:id/explain')).toHaveLength(1);
});

test('selecting a step highlights its part of the formula', async () => {
  const app = await renderPremiumResult();
  await app.pressButton('Explain');
  expect(getHighlightedText()).toBe('SUM(B:B)');

  await app.selectOption(/Rounds the total/);

  expect(getHighlightedText()).toBe('ROUND(SUM(B:B), 2)');
});

test('a step shows its value in the example', async () => {
  await (await renderPremiumResult()).pressButton('Explain');

  expect(screen.getByRole('radio', { name: /Adds column B/ })).toHaveTextContent(/10\.456/);
});

test('a step abbreviates the parts that earlier steps explained', async () => {
  await (await renderPremiumResult()).pressButton('Explain');

  expect(screen.getByText('ROUND(…, 2)')).toBeOnTheScreen();
});

test('a 403 from the server opens Paywall', async () => {
  const app = await renderPremiumResult();
  app.server.account.entitlement = FREE_ENTITLEMENT;

  await app.pressButton('Explain');

  expect(app.getPathname()).toBe('/paywall');
});

test('after a 403, a renewed Premium shows the steps', async () => {
  const app = await renderPremiumResult();
  app.server.failOnce('POST /conversions/:id/explain', new ErrorResponse(403, 'premium_required'));
  await app.pressButton('Explain');

  await app.pressButton('Close');
  await app.pressButton('Explain');

  expect(screen.getByText('Adds column B.')).toBeOnTheScreen();
});

test('a failed explanation can be retried', async () => {
  const app = await renderPremiumResult();
  app.server.failOnce(
    'POST /conversions/:id/explain',
    new ErrorResponse(504, 'generation_timeout'),
  );
  await app.pressButton('Explain');

  await app.pressButton('Try again');

  expect(screen.getByText('Adds column B.')).toBeOnTheScreen();
});
