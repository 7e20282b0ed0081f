import { navigateTo, setConditions } from '../previewApp';
import { test } from './screenshotTest';

test('Paywall: the offer, its legal pages and each outcome', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'Paywall');
  await screens.capture('paywall-offer');
  await screens.scrollBy(2000);
  await screens.capture('paywall-offer-end');

  for (const documentName of ['terms', 'privacy']) {
    await screens.press(`legal.${documentName}.title`);
    await screens.capture(`paywall-${documentName}`);
    await screens.press('common.back');
  }

  await screens.press('paywall.restore');
  await screens.capture('paywall-nothing-to-restore');
  for (const nextPurchase of ['cancelled', 'failed', 'pending']) {
    await setConditions(page, { nextPurchase });
    await screens.press('paywall.subscribe');
    await screens.capture(`paywall-${nextPurchase}`);
  }

  await screens.press('common.continue');
  await setConditions(page, { nextPurchase: 'purchased' });
  await navigateTo(page, 'Paywall');
  await screens.press('paywall.subscribe');
  await screens.capture('paywall-success');

  await screens.press('common.continue');
  await navigateTo(page, 'Paywall');
  await screens.capture('paywall-subscribed');
});

test('Paywall: waiting for the store', async ({ screens, page }) => {
  await screens.open({ conditions: { isStoreUnavailable: true, nextPurchase: 'hang' } });
  await navigateTo(page, 'Paywall');
  await screens.capture('paywall-unavailable');

  await setConditions(page, { isStoreUnavailable: false });
  await screens.press('common.retry');
  await screens.press('paywall.subscribe');
  await screens.capture('paywall-purchasing');

  await screens.press('common.close');
  await page.evaluate(() => {
    window.developerTools.services.billing.getProducts = () => new Promise(() => {});
  });
  await navigateTo(page, 'Paywall');
  await screens.capture('paywall-loading');
});
