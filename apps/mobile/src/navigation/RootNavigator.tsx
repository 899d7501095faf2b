import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { CharacterDetailScreen } from '../screens/CharacterDetailScreen';
import { CharacterEditorScreen } from '../screens/CharacterEditorScreen';
import { CharactersScreen } from '../screens/CharactersScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CodeScreen } from '../screens/CodeScreen';
import { DocumentPageScreen } from '../screens/DocumentPageScreen';
import { DocumentsScreen } from '../screens/DocumentsScreen';
import { JobProgressScreen } from '../screens/JobProgressScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PersonalInstructionsScreen } from '../screens/PersonalInstructionsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecorderScreen } from '../screens/RecorderScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TranscribeScreen } from '../screens/TranscribeScreen';
import { TranscriptScreen } from '../screens/TranscriptScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { type RootState, selectIsSignedIn, selectLanguage, useAppSelector } from '../state';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function selectPhase(state: RootState): 'firstLaunch' | 'signedOut' | 'signedIn' {
  if (selectIsSignedIn(state)) return 'signedIn';
  return selectLanguage(state) ? 'signedOut' : 'firstLaunch';
}

export function RootNavigator() {
  const phase = useAppSelector(selectPhase);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {phase === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Group>
      )}
      {phase === 'signedIn' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="JobProgress" component={JobProgressScreen} />
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="PersonalInstructions" component={PersonalInstructionsScreen} />
          <Stack.Screen name="Recorder" component={RecorderScreen} />
          <Stack.Screen name="Characters" component={CharactersScreen} />
          <Stack.Screen name="CharacterDetail" component={CharacterDetailScreen} />
          <Stack.Screen name="CharacterEditor" component={CharacterEditorScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="DocumentPage" component={DocumentPageScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Transcribe" component={TranscribeScreen} />
          <Stack.Screen name="Transcript" component={TranscriptScreen} />
        </Stack.Group>
      )}
      {/* Every phase has this screen; the key removes it from the stack when the phase changes. */}
      <Stack.Screen name="Language" component={LanguageScreen} navigationKey={phase} />
    </Stack.Navigator>
  );
}
