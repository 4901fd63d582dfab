import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { PROJECT_ROOT } from '../server/test/process';

const NOT_FOR_SHIPPING = /^(dev|e2e|bench)\/|\/test\/|\.test\./;

const metro = platform => folder => [
  `bundle:${platform}`,
  `--bundle-output=${folder}/bundle`,
  `--sourcemap-output=${folder}/bundle.map`,
  `--assets-dest=${folder}`,
];

/** The project's own files that the source maps in a folder name. */
async function sourcesIn(folder) {
  const found = [];
  for (const name of await readdir(folder, { recursive: true })) {
    if (!name.endsWith('.map')) continue;
    const map = join(folder, name);
    for (const source of JSON.parse(await readFile(map, 'utf8')).sources)
      found.push(relative(PROJECT_ROOT, resolve(dirname(map), source)));
  }
  return found.filter(source => !source.includes('node_modules'));
}

test.each([
  ['server', 'server/entries/worker.ts', folder => ['build:server', folder]],
  [
    'web app',
    'web/main.ts',
    folder => ['build:web', `--outDir=${folder}`, '--sourcemap'],
  ],
  ['Android bundle', 'index.js', metro('android')],
  ['iOS bundle', 'index.js', metro('ios')],
])(
  'the built %s holds no dev or test code',
  { timeout: 15 * 60_000 },
  async (_name, entry, commandFor) => {
    const folder = await mkdtemp(
      join(await realpath(tmpdir()), 'chalkweek-shipped-'),
    );
    onTestFinished(() => rm(folder, { recursive: true }));
    const [script, ...args] = commandFor(folder);
    await promisify(execFile)('npm', ['run', script, '--', ...args], {
      cwd: PROJECT_ROOT,
      env: { ...process.env, NODE_ENV: 'production' },
    });

    const sources = await sourcesIn(folder);
    expect(sources).toContain(entry);
    expect(sources.filter(source => NOT_FOR_SHIPPING.test(source))).toEqual([]);
  },
);
