import { existsSync } from 'node:fs';
import path from 'node:path';

export const serverDirectory = path.resolve(__dirname, '../server');

const installCommand =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Returns the Python of the server's virtual environment, or exits with what to do. */
export function findServerPython(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(serverDirectory, '.venv', executable);
  if (!existsSync(pythonPath)) {
    console.error(`The server's packages are not installed: run \`${installCommand}\`.`);
    process.exit(1);
  }
  return pythonPath;
}
