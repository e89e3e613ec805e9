// `npm run dev`: checks the database, then runs the dev server and Metro. Arguments go to the dev server.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const serverPort = process.env.PORT || '3000';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

const databaseCheck = spawnSync('npm run --silent check:database', {
  cwd: 'server',
  shell: true,
  stdio: 'inherit',
});
if (databaseCheck.status !== 0) process.exit(1);

console.log(`
  Browser preview   http://localhost:8081
  Phone             install a development build once (npm run android, or npm run ios),
                    then scan the QR code below on the same network
  Scenarios         http://localhost:${serverPort}/dev
`);

const { result } = concurrently(
  [
    { name: 'server', cwd: 'server', command: 'npm run --silent dev -- {@}' },
    {
      name: 'app',
      command: 'expo start dev --dev-client --offline --port 8081',
      // Expo prints its QR code and reads its keys only on a terminal.
      raw: true,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
    },
  ],
  {
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
    additionalArguments: process.argv.slice(2),
  },
);
result.catch(() => {
  process.exitCode = 1;
});
