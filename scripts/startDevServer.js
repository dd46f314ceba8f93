import { parseArgs } from 'node:util';

import { startDevServer } from './support/devServer';

async function runDevServer() {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: process.env.PORT ?? '8081' } },
  });
  console.log('Building the browser preview. The first build takes about a minute.');
  const { server, previewUrl } = await startDevServer({
    preferredPort: Number(values.port),
    stdio: 'inherit',
  });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  console.log(`\nKilomark preview is ready: ${previewUrl}\n`);
}

runDevServer();
