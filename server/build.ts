import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const dist = resolve(process.argv[2] ?? 'dist');
const outdir = join(dist, 'server');
const migrations = join(dist, 'migrations');

for (const folder of [outdir, migrations]) {
  await rm(folder, { recursive: true, force: true });
}

// The workspaces are TypeScript source, and dist/ cannot see a package that npm put under server/.
const mustBundle = (name: string) =>
  name.startsWith('@chalkweek/') ||
  existsSync(join(import.meta.dirname, 'node_modules', name));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    api: 'entries/api.ts',
    worker: 'entries/worker.ts',
    organisation: 'commands/organisation.ts',
    thread: 'search/serve.ts',
  },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
  external: Object.keys(manifest.dependencies).filter(
    name => !mustBundle(name),
  ),
});
await writeFile(join(outdir, 'package.json'), '{ "type": "module" }\n');
await cp(join(import.meta.dirname, 'migrations'), migrations, {
  recursive: true,
});
