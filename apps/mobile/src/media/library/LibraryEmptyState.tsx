import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { EmptyState, toolIcons } from '../../design';
import type { LibraryFilter } from './libraryEntries';

const FILTER_TOOLS = {
  all: 'image',
  image: 'image',
  video: 'video',
  song: 'music',
  recording: 'recorder',
  transcript: 'transcribe',
} as const;

/** Invites the user to the tool that makes the filtered type. */
export function LibraryEmptyState({ filter }: { filter: LibraryFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tool = FILTER_TOOLS[filter];
  const isCapture = tool === 'recorder' || tool === 'transcribe';

  function openTool() {
    if (tool === 'recorder') navigation.navigate('Recorder');
    else if (tool === 'transcribe') navigation.navigate('Transcribe');
    else navigation.navigate('Tabs', { screen: 'Create', params: { tool } });
  }

  return (
    <EmptyState
      testID="library-empty"
      tools={[tool === 'video' ? 'image' : 'video', tool, tool === 'music' ? 'image' : 'music']}
      message={t('library.empty')}
      action={{
        label: isCapture ? t(`tools.${tool}`) : t('library.create'),
        icon: isCapture ? toolIcons[tool] : Sparkles,
        onPress: openTool,
      }}
    />
  );
}
