import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { ServicesProvider } from '../services';
import { PhoneVideoPlayer } from './PhoneVideoPlayer';

const mockPause = jest.fn();
jest.mock('react-native-video', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function Video({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ pause: mockPause }));
    return createElement('Video', props);
  };
});

it('pauses when another sound takes the audio focus', () => {
  const services = createFakeServices();
  render(
    <ServicesProvider value={services}>
      <PhoneVideoPlayer uri="file:///clip.mp4" accessibilityLabel="Clip" />
    </ServicesProvider>
  );
  fireEvent(screen.getByLabelText('Clip'), 'playbackStateChanged', { isPlaying: true });

  services.audioFocus.acquire(jest.fn());

  expect(mockPause).toHaveBeenCalledTimes(1);
});
