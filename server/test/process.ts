import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A real Node process that sees only the settings given. */
export function startNode(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, { cwd: PROJECT_ROOT, env });
  const news = new EventEmitter();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      news.emit('output');
    });
  }
  const exited = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    exited,
    /** Waits until it has printed the text, and gives all its output so far. */
    async printed(text: string) {
      while (!output.includes(text)) {
        const event = await Promise.race([once(news, 'output'), exited]);
        if ('code' in event)
          throw new Error(`Exited without printing "${text}":\n${output}`);
      }
      return output;
    },
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited).code;
    },
  };
}
