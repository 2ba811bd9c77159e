import { parseApiUrl } from '../src/services/parseApiUrl';

test.each([undefined, '', 'http://formulark.example.com', 'formulark.example.com', 'https://'])(
  'the API URL %j is refused by the name of its setting',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('an HTTPS URL loses its trailing slash', () => {
  expect(parseApiUrl('https://formulark.example.com/')).toBe('https://formulark.example.com');
});
