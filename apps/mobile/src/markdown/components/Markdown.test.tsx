import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeServices } from '../../../test/fakeServices';
import { fonts, ToastProvider } from '../../design';
import { ServicesProvider } from '../../native';
import { highlightCode } from '../highlightCode';
import { Markdown } from './Markdown';

function renderMarkdown(element) {
  const services = createFakeServices();
  const wrapper = ({ children }) => (
    <SafeAreaProvider>
      <ServicesProvider value={services}>
        <ToastProvider>{children}</ToastProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
  render(element, { wrapper });
  return services;
}

test('Copy puts the code of its block on the clipboard', () => {
  const { clipboard } = renderMarkdown(<Markdown text={'```py\nx = 1\n```'} />);

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(clipboard.copyText).toHaveBeenCalledWith('x = 1');
});

test('Copy includes the code that arrived after the first render', () => {
  const code = 'x = 1\n'.repeat(20) + 'y = 2';
  const { clipboard } = renderMarkdown(<Markdown text={'```py\nx = 1\n'} isStreaming />);
  screen.rerender(<Markdown text={'```py\n' + code} isStreaming />);

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(clipboard.copyText).toHaveBeenCalledWith(code);
});

test('only the header of a long table is bold', () => {
  renderMarkdown(<Markdown text={'| a |\n| - |\n' + '| a |\n'.repeat(20)} />);

  const [header, ...cells] = screen.getAllByText('a');

  expect(header).toHaveStyle({ fontFamily: fonts.bold });
  cells.forEach(cell => expect(cell).not.toHaveStyle({ fontFamily: fonts.bold }));
});

test('code is highlighted by a language alias', () => {
  expect(highlightCode('def f(): pass', 'py')[0]).toEqual({ text: 'def', role: 'keyword' });
});

test('a long list is numbered without a gap', () => {
  renderMarkdown(<Markdown text={'1. Step\n'.repeat(40)} />);

  expect(screen.getAllByText(/^\d+\.$/).map(marker => marker.props.children)).toEqual(
    Array.from({ length: 40 }, (_, index) => `${index + 1}.`)
  );
});

test('a link opens its URL', () => {
  const { links } = renderMarkdown(<Markdown text="[Docs](https://example.com)" />);

  fireEvent.press(screen.getByRole('link'));

  expect(links.openUrl).toHaveBeenCalledWith('https://example.com');
});

test('a formula is an image labelled with its TeX', () => {
  renderMarkdown(<Markdown text={'\\[x^2\\]'} />);

  expect(screen.getByRole('img', { name: 'x^2' })).toBeOnTheScreen();
});

test('invalid TeX shows its source', () => {
  renderMarkdown(<Markdown text={'$\\frac{1$'} />);

  expect(screen.getByText('$\\frac{1$')).toBeOnTheScreen();
});

test('a paragraph takes its direction from its own text', () => {
  renderMarkdown(<Markdown text={'مرحبا\n\nHello'} />);

  expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Hello')).toHaveStyle({ writingDirection: 'ltr' });
});

test('a citation marker is text without a renderer', () => {
  renderMarkdown(<Markdown text="See [p. 3]" />);

  expect(screen.getByText('See [p. 3]')).toBeOnTheScreen();
});

test('a finished block is not rendered again while the text grows', () => {
  const citationRenderer = { renderMarker: jest.fn(() => <Text>3</Text>) };
  const createElement = text => (
    <Markdown text={text} isStreaming citationRenderer={citationRenderer} />
  );
  renderMarkdown(createElement('One [p. 3].\n\nTwo'));

  screen.rerender(createElement('One [p. 3].\n\nTwo\n\nThree'));
  screen.rerender(createElement('One [p. 3].\n\nTwo\n\nThree\n\nFour'));

  expect(citationRenderer.renderMarker).toHaveBeenCalledTimes(1);
});
