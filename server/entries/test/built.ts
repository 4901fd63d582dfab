import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, onTestFinished } from 'vitest';
import { PROJECT_ROOT, startNode } from '../../test/process';

/** Builds the server for the tests of one file. A process that a test launches ends with it. */
export async function buildForSuite() {
  // Inside the project, where the build can find its packages.
  await mkdir(join(PROJECT_ROOT, 'dist'), { recursive: true });
  const dist = await mkdtemp(join(PROJECT_ROOT, 'dist/test-'));
  afterAll(() => rm(dist, { recursive: true }));
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/build.ts', dist],
    { cwd: PROJECT_ROOT },
  );
  await mkdir(join(dist, 'web/assets'), { recursive: true });
  await writeFile(join(dist, 'web/index.html'), '<title>Chalkweek</title>');
  await writeFile(join(dist, 'web/assets/app-1.js'), '');

  function launch(entry: string, env: NodeJS.ProcessEnv, args: string[] = []) {
    const child = startNode([join(dist, `server/${entry}.js`), ...args], {
      ...env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    });
    onTestFinished(async () => {
      await child.stop('SIGKILL');
    });
    return child;
  }

  /** Waits until the process is ready. An API process has a `url`. */
  async function start(entry: 'api' | 'worker', env: NodeJS.ProcessEnv) {
    const child = launch(entry, env);
    const output = await child.printed('is ready');
    return { ...child, url: /listening at (http:[^"]+)/.exec(output)?.[1] };
  }

  return { launch, start };
}
