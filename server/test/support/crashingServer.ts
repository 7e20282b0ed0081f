// Runs in a child process that the test kills. Its grader never replies to the second answer.
import { createFakeServices } from '../../dev/createFakeServices.js';
import { buildApp } from '../../src/app.js';
import { buildQuestions } from './questions.js';

const services = createFakeServices(process.env.DATABASE_URL, buildQuestions(6));
const fakeGrader = services.grader;
let callCount = 0;
services.grader = {
  grade: (...parameters) =>
    ++callCount === 1 ? fakeGrader.grade(...parameters) : new Promise(() => {}),
};
services.getNow = () => new Date('2027-01-09T10:00:00Z');

const app = await buildApp(services, { logger: { level: 'silent' }, requestsPerMinute: 100 });
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
