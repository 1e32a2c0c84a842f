// Command-line entry of the site gateway: node gateway/main.js --config FILE
import { parseArgs } from 'node:util';
import { loadConfig } from './config.js';
import { ConfigError } from './errors.js';
import { SOURCE_TIMEOUT_MS } from './limits.js';
import { createServer } from './server.js';

const USAGE = 'Usage: npm run gateway -- --config FILE';

// Long enough for every read in progress to be answered.
const SHUTDOWN_GRACE_MS = SOURCE_TIMEOUT_MS + 1000;

function exitWithError(message) {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

function getConfigPath() {
  try {
    const { values } = parseArgs({ options: { config: { type: 'string' } } });
    return values.config ?? exitWithError(USAGE);
  } catch (error) {
    return exitWithError(`${error.message}\n${USAGE}`);
  }
}

async function shutDown(app, signal) {
  app.log.info({ signal }, 'Shutting down');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  process.exit(0);
}

const configPath = getConfigPath();
try {
  const config = loadConfig(configPath);
  const app = await createServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => shutDown(app, signal));
  await app.listen(config.listen).catch((error) => {
    throw new ConfigError(`listen: ${error.message}`);
  });
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  exitWithError(`Cannot start with ${configPath}\n${error.message}`);
}
