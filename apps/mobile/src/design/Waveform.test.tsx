import { render, screen } from '@testing-library/react-native';

import { runAccessibilityAction } from '../../test';
import { Waveform } from './Waveform';

test.each([
  ['increment', 0.5, 0.55],
  ['decrement', 0.5, 0.45],
  ['increment', 0.98, 1],
])('the accessibility action %s seeks from %d to %d', (actionName, progress, expectedProgress) => {
  const onSeek = jest.fn();
  render(<Waveform peaks={[1]} color="music" progress={progress} onSeek={onSeek} />);

  runAccessibilityAction(screen.getByRole('slider'), actionName);

  expect(onSeek).toHaveBeenCalledWith(expectedProgress);
});
