import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, Header, Logo, Screen } from '../design';
import { activateLanguage, getActiveLanguage, type LanguageTag } from '../i18n';
import type { RootScreenProps } from '../navigation/types';
import { LanguageList } from '../settings';
import { changeLanguage, useAppDispatch } from '../state';

export function LanguageScreen({ navigation }: RootScreenProps<'Language'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTag = getActiveLanguage().tag;
  const [isFirstLaunch] = useState(() => !navigation.canGoBack());

  // On first launch a choice only previews the text, because a new direction restarts the app.
  if (isFirstLaunch) {
    return (
      <Screen testID="language-screen">
        <Header title={t('settings.chooseLanguage')} leading={<Logo size={30} />} />
        <LanguageList selectedTag={selectedTag} onSelect={tag => void activateLanguage(tag)} />
        <BottomBar>
          <Button
            testID="language-continue"
            label={t('common.continue')}
            onPress={() => void dispatch(changeLanguage(selectedTag))}
          />
        </BottomBar>
      </Screen>
    );
  }

  function handleSelect(tag: LanguageTag): void {
    void dispatch(changeLanguage(tag));
    navigation.goBack();
  }

  return (
    <Screen testID="language-screen">
      <Header title={t('settings.language')} onBack={navigation.goBack} />
      <LanguageList selectedTag={selectedTag} onSelect={handleSelect} />
    </Screen>
  );
}
