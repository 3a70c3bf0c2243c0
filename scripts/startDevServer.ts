import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// The app works without the server, so missing packages must not end `npm run dev`.
if (existsSync('server/node_modules')) {
  spawnSync('npm run --silent dev', { cwd: 'server', shell: true, stdio: 'inherit' });
} else {
  console.log('The sync server is off. To turn it on, run: npm ci --prefix server');
}
