import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../test';
import { ErrorBoundary } from './ErrorBoundary';

test('renders the content again after Retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
