import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const SERVER_ENV_FILE = 'server/.env';
const SERVER_READY_TEXT = 'Trailhail API:';

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages. Run `npm ci --prefix server`.');
  process.exit(1);
}
if (existsSync(SERVER_ENV_FILE)) {
  process.loadEnvFile(SERVER_ENV_FILE);
}

const server = concurrently([{ name: 'server', command: 'npm run --silent dev --prefix server' }]);
const commands = [...server.commands];

function stopCommands(exitCode: number): void {
  process.exitCode ??= exitCode;
  commands.forEach((command) => command.kill());
}

function startBundlers(): void {
  const bundlers = concurrently(
    [
      { name: 'metro', command: 'react-native start --no-interactive' },
      {
        name: 'preview',
        command: 'vite --config dev/preview/vite.config.mts',
        env: { VITE_API_URL: `http://127.0.0.1:${process.env.PORT ?? 4000}` },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  commands.push(...bundlers.commands);
  stopCommandsAfter(bundlers.result);
}

function stopCommandsAfter(result: Promise<unknown>): void {
  result.then(
    () => stopCommands(0),
    () => stopCommands(1),
  );
}

// The bundlers start second, so that their banners cannot bury a setup error of the server.
server.commands[0]?.stdout.subscribe((output) => {
  if (output.includes(SERVER_READY_TEXT)) {
    startBundlers();
  }
});
stopCommandsAfter(server.result);
