import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { createServices } from './createServices.js';
import { loadQuestionBank, QUESTION_BANK_URL } from './examiner/questionBank.js';
import { registerBackgroundJobs } from './jobs/registerBackgroundJobs.js';

const SHUTDOWN_MARGIN_MS = 5_000;

async function startServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const services = createServices(config, await loadQuestionBank(QUESTION_BANK_URL));
  const app = await buildApp(services, {
    logger: { level: config.LOG_LEVEL },
    requestsPerMinute: config.REQUESTS_PER_MINUTE,
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
  });
  registerBackgroundJobs(app, services);

  // Long enough for a turn in progress to be transcribed and marked.
  const delay = config.RECOGNIZER_TIMEOUT_MS + config.GRADER_TIMEOUT_MS + SHUTDOWN_MARGIN_MS;
  closeWithGrace({ delay }, async ({ err: error }) => {
    if (error) app.log.error({ err: error }, 'Shutting down after an uncaught error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
