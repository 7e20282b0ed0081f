import { test } from './screenshotTest';

test('Home for a new user', async ({ screens }) => {
  await screens.open();
  await screens.capture('home-new');
});
