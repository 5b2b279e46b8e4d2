import { schoolSettings } from '@reencuentro/dev/backend/settings';
import { expect, test } from 'vitest';

import { loadConfig } from './config';

const requiredSettings = {
  ...schoolSettings,
  DATABASE_URL: 'postgres://localhost/reencuentro',
  PUBLIC_URL: 'https://exalumnos.example/',
  SIGNING_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

test('PUBLIC_URL is reduced to its origin', () => {
  expect(loadConfig(requiredSettings).PUBLIC_URL).toBe('https://exalumnos.example');
});

test.for(Object.keys(requiredSettings))('a missing %s is reported by name', (name) => {
  expect(() => loadConfig({ ...requiredSettings, [name]: '' })).toThrow(name);
});

test.for([
  ['PUBLIC_URL', 'http://exalumnos.example'],
  ['PUBLIC_URL', 'exalumnos'],
  ['SIGNING_SECRET', 'short'],
  ['SCHOOL_TIME_ZONE', 'Santiago'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'localhost'],
  ['PAGES_DIRECTORY', 'package.json'],
])('%s=%s is reported by name', ([name, value]) => {
  expect(() => loadConfig({ ...requiredSettings, [name]: value })).toThrow(name);
});
