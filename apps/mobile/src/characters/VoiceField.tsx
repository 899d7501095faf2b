import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../api';
import { ErrorState, Icon, IconButton, ListRow, Notice, Sheet, SkeletonRows } from '../design';
import { useErrorMessage } from '../i18n';
import { useVoicePreview, type VoiceId, type VoicePreview } from './useVoicePreview';

interface VoiceFieldProps {
  value: VoiceId;
  onChange: (voiceId: VoiceId) => void;
}

function PreviewButton({ voiceId, preview }: { voiceId: VoiceId; preview: VoicePreview }) {
  const { t } = useTranslation();
  const isActive = preview.activeVoiceId === voiceId;
  return (
    <IconButton
      testID={`voice-preview-${voiceId}`}
      icon={isActive ? CircleStop : CirclePlay}
      label={isActive ? t('common.stop') : t('characters.previewVoice')}
      color="accent"
      iconSize={26}
      onPress={() => void preview.togglePreview(voiceId)}
    />
  );
}

export function VoiceField({ value, onChange }: VoiceFieldProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: voices, error, isLoading, refetch } = api.useListVoicesQuery();
  const preview = useVoicePreview();
  const previewNotice = preview.errorMessage && (
    <Notice tone="danger" message={preview.errorMessage} />
  );

  function handleSelect(voiceId: VoiceId) {
    onChange(voiceId);
    setIsSheetVisible(false);
  }

  return (
    <View>
      <ListRow
        testID="voice-field"
        icon={AudioLines}
        title={t('characters.voice')}
        value={voices?.items.find(voice => voice.id === value)?.name}
        trailing={<PreviewButton voiceId={value} preview={preview} />}
        onPress={() => setIsSheetVisible(true)}
      />
      {!isSheetVisible && previewNotice}
      <Sheet
        isVisible={isSheetVisible}
        title={t('characters.voice')}
        onClose={() => setIsSheetVisible(false)}
      >
        {isLoading && <SkeletonRows rowCount={4} />}
        {error && <ErrorState message={getErrorMessage(error)} onRetry={refetch} />}
        {previewNotice}
        <View role="radiogroup">
          {voices?.items.map(({ id, name }) => (
            <ListRow
              key={id}
              testID={`voice-${id}`}
              role="radio"
              aria-checked={id === value}
              title={name}
              leading={
                id === value ? (
                  <Icon icon={CircleCheck} color="accent" />
                ) : (
                  <Icon icon={Circle} color="textMuted" />
                )
              }
              trailing={<PreviewButton voiceId={id} preview={preview} />}
              onPress={() => handleSelect(id)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
