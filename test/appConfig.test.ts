import { afterEach, expect, test, vi } from 'vitest';

import validateConfig from '../app.config';

function validateProductionBuild(apiUrl) {
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  return validateConfig({ config: { name: 'Hoopfed' } });
}

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, 'http://api.example.com'])('a production build refuses the API address %s', (apiUrl) => {
  expect(() => validateProductionBuild(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

test('a production build accepts an HTTPS API address', () => {
  expect(validateProductionBuild('https://api.example.com')).toEqual({ name: 'Hoopfed' });
});
