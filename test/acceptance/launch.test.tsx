import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

it('opens on Home once onboarding is done', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
