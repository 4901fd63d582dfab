import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { readSettings } from '../settings';
import { serverForSuite } from '../test/suite';

const { app, env, services } = await serverForSuite();
const fingerprint = Array(32).fill('AB').join(':');

test.each([
  [
    'apple-app-site-association',
    'APPLE_TEAM_ID',
    'A1B2C3D4E5',
    '"A1B2C3D4E5.com.chalkweek"',
  ],
  ['assetlinks.json', 'ANDROID_CERT_SHA256', fingerprint, `["${fingerprint}"]`],
])(
  '%s names the phone app once %s is set',
  async (file, name, value, expected) => {
    const path = `/.well-known/${file}`;
    expect((await app.inject(path)).statusCode).toBe(404);
    expect(() => readSettings({ ...env, [name]: 'mine' })).toThrow(name);

    const vouching = buildApp({
      ...services,
      settings: readSettings({ ...env, [name]: value }),
    });
    onTestFinished(() => vouching.close());
    const { headers, body } = await vouching.inject(path);
    expect(headers['content-type']).toContain('application/json');
    expect(body).toContain(expected);
  },
);
