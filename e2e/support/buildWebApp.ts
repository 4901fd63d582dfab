import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

/** Builds the production web app afresh, so that no run tests an old one. */
export default async function buildWebApp() {
  const outDir = await mkdtemp(join(tmpdir(), 'chalkweek-web-'));
  await build({ logLevel: 'warn', build: { outDir } });
  process.env.E2E_WEB_ROOT = outDir;
  return () => rm(outDir, { recursive: true });
}
