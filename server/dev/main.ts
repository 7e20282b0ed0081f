import closeWithGrace from 'close-with-grace';
import { loadQuestionBank, QUESTION_BANK_URL } from '../src/examiner/questionBank.js';
import { buildDevelopmentApp } from './buildDevelopmentApp.js';
import { createFakeServices } from './createFakeServices.js';
import { DATABASE_URL, prepareDatabase } from './database.js';

try {
  await prepareDatabase(DATABASE_URL);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `The oral examiner is not running: PostgreSQL at ${new URL(DATABASE_URL).host} is unavailable (${message || code}). Start PostgreSQL or set DATABASE_URL.`,
  );
  process.exit(1);
}

const services = createFakeServices(DATABASE_URL, await loadQuestionBank(QUESTION_BANK_URL));
const app = await buildDevelopmentApp(services, {
  logger: { level: process.env.LOG_LEVEL ?? 'warn' },
  requestsPerMinute: 10_000,
});
closeWithGrace({ delay: 3_000 }, () => app.close());

const address = await app.listen({
  host: process.env.HOST ?? '127.0.0.1',
  port: Number(process.env.PORT ?? 3000),
});
console.log(
  `Oral examiner (fake models and store, ${services.questionBank.length} questions): ${address}`,
);
