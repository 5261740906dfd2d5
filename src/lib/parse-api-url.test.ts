import { parseApiUrl } from './parse-api-url';

describe('parseApiUrl', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    [' HTTPS://API.example.com/ ', 'https://api.example.com'],
    ['https://example.com:8443/tuckaway/', 'https://example.com:8443/tuckaway'],
  ])('normalizes %j', (value, expected) => {
    expect(parseApiUrl(value, { isRelease: true })).toBe(expected);
  });

  it('accepts http in a development build', () => {
    expect(parseApiUrl('http://localhost:8000', { isRelease: false })).toBe(
      'http://localhost:8000',
    );
  });

  it('rejects http in a release build', () => {
    expect(() => parseApiUrl('http://api.example.com', { isRelease: true })).toThrow(
      'must use https',
    );
  });

  it.each([undefined, '', 'localhost:8000', 'ftp://example.com', 'https://example.com?a=1'])(
    'rejects %j and names the variable',
    (value) => {
      expect(() => parseApiUrl(value, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL must be');
    },
  );
});
