import { resetConfirmationSchema, signUpSchema } from '../../src/components/account/schemas';

test.each([
  ['8 letters', 'abcdefgh', true],
  ['7 emoji of two code units each', '🙂'.repeat(7), false],
  ['7 letters with combining accents', 'e\u0301'.repeat(7), false],
  ['128 letters', 'a'.repeat(128), true],
  ['129 letters', 'a'.repeat(129), false],
])('counts a password of %s as the server does', (_name, password, isValid) => {
  expect(signUpSchema.safeParse({ email: 'name@example.com', password }).success).toBe(isValid);
});

test.each(['4815 1623', ' 48151623\n', '4815-1623', '４８１５１６２３'])(
  'reads the pasted code %j',
  (code) => {
    expect(resetConfirmationSchema.parse({ code, newPassword: 'abcdefgh' }).code).toBe('48151623');
  },
);
