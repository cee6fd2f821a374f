// Runs the server's Python in server/ with the given arguments.
import { spawnSync } from 'node:child_process';

import { findServerPython, serverDirectory } from './serverEnvironment';

const { status } = spawnSync(findServerPython(), process.argv.slice(2), {
  cwd: serverDirectory,
  stdio: 'inherit',
});
process.exit(status ?? 1);
