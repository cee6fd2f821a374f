import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { findServerPython, serverDirectory } from './serverEnvironment';

const pollIntervalMs = 200;

interface DevServerOptions {
  port: number;
  /** Where the server's standard output goes. Errors are always printed. */
  output: 'inherit' | 'ignore';
  extraArguments?: string[];
}

interface DevServer {
  url: string;
  process: ChildProcess;
}

function isServerReady(url: string): Promise<boolean> {
  return fetch(`${url}/health/ready`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `python -m dev`. Resolves once it serves requests, and rejects if it exits first. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, output, extraArguments = [] } = options;
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(findServerPython(), ['-m', 'dev', ...extraArguments], {
    cwd: serverDirectory,
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', output, 'inherit'],
  });
  while (!(await isServerReady(url))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`python -m dev exited with ${exitStatus}`);
    await setTimeout(pollIntervalMs);
  }
  return { url, process: child };
}
