// Runs a Node server as a child process that can be frozen, killed and restarted.
import { fork } from 'node:child_process';
import { once } from 'node:events';

const children = new Set();

// SIGKILL also ends a frozen child.
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/**
 * Starts the module at `moduleUrl`. `waitUntilReady(child)` runs after every start, and resolves
 * once the server accepts connections. `onOutput` receives the child's stdout and stderr.
 */
export async function startServerProcess({
  moduleUrl,
  args = [],
  nodeFlags = [],
  env,
  waitUntilReady,
  onOutput,
}) {
  let child;
  let exitPromise;
  let state = 'stopped';
  let output = '';

  function appendOutput(text) {
    output += text;
    onOutput?.(text);
  }

  async function start() {
    child = fork(moduleUrl, args, {
      env: { ...process.env, ...env },
      execArgv: nodeFlags,
      serialization: 'advanced',
      silent: true,
    });
    children.add(child);
    child.stdout.setEncoding('utf8').on('data', appendOutput);
    child.stderr.setEncoding('utf8').on('data', appendOutput);
    exitPromise = once(child, 'close').then(([exitCode]) => {
      children.delete(child);
      state = 'stopped';
      return exitCode;
    });

    state = 'starting';
    try {
      await Promise.race([waitUntilReady(child), exitPromise]);
    } catch (error) {
      await kill();
      throw error;
    }
    if (state === 'stopped') throw new Error(`${moduleUrl} exited during start-up:\n${output}`);
    state = 'running';
  }

  function freeze() {
    if (child.kill('SIGSTOP')) state = 'frozen';
  }

  function resume() {
    if (state === 'frozen' && child.kill('SIGCONT')) state = 'running';
  }

  /** Resolves with the exit code once the process is gone. */
  function kill(signal = 'SIGKILL') {
    state = 'stopped';
    child.kill(signal);
    return exitPromise;
  }

  async function restart() {
    await kill();
    await start();
  }

  await start();
  return {
    freeze,
    resume,
    kill,
    restart,
    isRunning: () => state === 'running',
    getChild: () => child,
    getOutput: () => output,
  };
}
