import { describeError } from './cli/describeError.js';
import { loadConfig } from './config.js';
import { createLogger } from './http/logging.js';
import { startServer } from './server.js';

try {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  const { port, stop } = await startServer(config, logger);
  // The listeners stay, because under `npm start` both npm and the terminal send the signal.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ address: config.listenAddress, port }, 'Listening');

  await stopSignal;
  logger.info('Stopping');
  await stop();
  logger.info('Stopped');
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
