import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildTranscript } from '../../test';
import { buildAnswer } from '../../test/fakeChatStream';
import { createChatStore, renderChat } from '../../test/renderChat';

describe('citations', () => {
  const documentChat = {
    conversation: { kind: 'document', documentId: 'document-1' },
    documents: [buildDocument()],
  };

  test('a page chip opens the passage, which leads to the page', async () => {
    const sourceChunks = [{ page: 3, startSec: null, text: 'Membranes are lipids.' }];
    const answer = buildAnswer({ content: 'Lipids. [p. 3]', citations: [3], sourceChunks });
    const { getCurrentRoute } = await renderChat(createChatStore({ ...documentChat, answer }));

    fireEvent.press(screen.getByRole('button', { name: 'Page 3' }));
    expect(screen.getByTestId('passage-card')).toHaveTextContent(/Membranes are lipids/);
    fireEvent.press(screen.getByText('Open page'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'DocumentPage',
      params: { documentId: 'document-1', page: 3 },
    });
  });

  test('a page that the server did not confirm cannot be opened', async () => {
    await renderChat(
      createChatStore({ ...documentChat, answer: buildAnswer({ content: 'See [p. 9]' }) })
    );

    expect(screen.getByTestId('citation-chip')).toBeDisabled();
  });

  test('a time chip opens the transcript at that second', async () => {
    const { getCurrentRoute } = await renderChat(
      createChatStore({
        conversation: { kind: 'transcript', transcriptId: 'transcript-1' },
        transcripts: [buildTranscript()],
        answer: buildAnswer({ content: 'Agreed. [12:04]', citations: [724] }),
      })
    );

    fireEvent.press(screen.getByText('12:04'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Transcript', params: { startSec: 724 } });
  });

  test('a chat whose PDF was deleted can be read but not continued', async () => {
    await renderChat(createChatStore({ ...documentChat, documents: [] }));

    expect(screen.getByTestId('source-deleted')).toBeOnTheScreen();
    expect(screen.queryByTestId('composer-input')).toBeNull();
  });
});
