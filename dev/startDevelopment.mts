import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const SERVER_ENV_FILE = 'server/.env';

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages. Run `npm ci --prefix server`.');
  process.exit(1);
}
if (existsSync(SERVER_ENV_FILE)) {
  process.loadEnvFile(SERVER_ENV_FILE);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts',
      env: { VITE_API_URL: `http://127.0.0.1:${process.env.PORT ?? 4000}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => process.exit(1));
