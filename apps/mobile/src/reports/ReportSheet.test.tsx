import { fireEvent, screen } from '@testing-library/react-native';

import { NETWORK_FAILURE, renderScreen } from '../../test';
import { ReportSheet } from './ReportSheet';

function submitReport(...responses) {
  const { server } = renderScreen(() => (
    <ReportSheet target={{ type: 'media', id: 'media-1' }} onClose={jest.fn()} />
  ));
  server.respond('POST /reports', ...responses);
  fireEvent.press(screen.getByText('Offensive'));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'A slur');
  fireEvent.press(screen.getByText('Send report'));
  return server;
}

test('sends the target, the reason and the comment', async () => {
  const server = submitReport('');

  expect(await screen.findByText('Thanks for your report')).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'media',
    targetId: 'media-1',
    reason: 'offensive',
    comment: 'A slur',
  });
});

test('keeps the comment when sending fails', async () => {
  submitReport(NETWORK_FAILURE);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A slur')).toBeOnTheScreen();
});
