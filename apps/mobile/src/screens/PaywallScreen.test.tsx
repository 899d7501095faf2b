import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser, createFakeServices, renderScreen } from '../../test';
import { PaywallScreen } from './PaywallScreen';

test('names the limit that was reached', async () => {
  renderScreen(PaywallScreen, { params: { quotaType: 'image' } });

  expect(await screen.findByText('Save 50%')).toBeOnTheScreen();
  expect(screen.getByText("You've used today's free images.")).toBeOnTheScreen();
});

test('shows a Pro user the reset time and no purchase', async () => {
  renderScreen(PaywallScreen, {
    params: { quotaType: 'image' },
    data: { user: buildUser({ isPro: true }) },
  });

  expect(await screen.findByText(/It resets at \d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('states the renewal terms of the selected plan', async () => {
  renderScreen(PaywallScreen);

  fireEvent.press(await screen.findByText('Monthly'));

  expect(screen.getByText('Renews at $9.99 a month until you cancel.')).toBeOnTheScreen();
});

test('loads the plans again after the store was unavailable', async () => {
  const services = createFakeServices();
  services.billing.getPlans.mockResolvedValueOnce({ status: 'unavailable' });
  renderScreen(PaywallScreen, { services });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('$59.99')).toBeOnTheScreen();
});

test('a double tap starts one purchase', async () => {
  const { services } = renderScreen(PaywallScreen);
  services.billing.purchase.mockResolvedValue({ status: 'pending' });
  await screen.findByText('Yearly');
  const button = screen.getByRole('button', { name: 'Continue' });

  // Both presses arrive before the render that disables the button.
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('prevents a second purchase while one is pending', async () => {
  const { services } = renderScreen(PaywallScreen);
  services.billing.purchase.mockResolvedValue({ status: 'pending' });
  await screen.findByText('Yearly');

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
