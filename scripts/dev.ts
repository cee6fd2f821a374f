// Starts the API with its stand-ins, then Metro. When either exits, so does the other.
import { spawn } from 'node:child_process';

import demo from '../dev/accounts.json';
import { startDevServer } from './devServer';

const apiPort = Number(process.env.PORT ?? 8000);

function printInstructions(apiUrl: string): void {
  const [captain, player] = demo.accounts;
  console.log(`
The Upcourt API is ready at ${apiUrl}.

  Phone     Join this computer's Wi-Fi and scan the QR code below.
  Browser   Press w, or open the address that Metro prints below.
  Sign in   ${captain?.email} (captain) or ${player?.email}, password ${demo.password}
  Sign up   Emails are printed here, with their codes.

Ctrl-C stops both.
`);
}

async function main(): Promise<void> {
  const server = await startDevServer({ port: apiPort, output: 'inherit' });
  printInstructions(server.url);

  const expoArguments = ['start', 'dev', ...process.argv.slice(2)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // Offline mode needs neither the internet nor an Expo account.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });

  function stopProcesses(): void {
    server.process.kill();
    metro.kill();
  }
  for (const child of [server.process, metro]) {
    child.on('exit', (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      stopProcesses();
    });
  }
  process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
}

// The server has already printed why it did not start.
main().catch(() => process.exit(1));
