import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CardStatisticsScreen } from '../screens/Flashcards/CardStatistics';
import { FlashcardsScreen } from '../screens/Flashcards/Flashcards';
import { MockHistoryScreen } from '../screens/Mock/MockHistory';
import { MockResultScreen } from '../screens/Mock/MockResult';
import { MockRunScreen } from '../screens/Mock/MockRun';
import { MockSetupScreen } from '../screens/Mock/MockSetup';
import { OralHistoryScreen } from '../screens/Oral/OralHistory';
import { OralLobbyScreen } from '../screens/Oral/OralLobby';
import { OralReportScreen } from '../screens/Oral/OralReport';
import { OralSessionScreen } from '../screens/Oral/OralSession';
import { OralPracticeScreen } from '../screens/OralPractice/OralPractice';
import { OralPracticeSetupScreen } from '../screens/OralPractice/OralPracticeSetup';
import { FigureZoomScreen } from '../screens/Study/FigureZoom';
import { LessonScreen } from '../screens/Study/Lesson';
import { ModuleScreen } from '../screens/Study/Module';
import { ReadinessScreen } from '../screens/Study/Readiness';
import { OnboardingScreen } from '../screens/Onboarding/Onboarding';
import { ColregsIndexScreen } from '../screens/Reference/ColregsIndex';
import { ColregsRuleScreen } from '../screens/Reference/ColregsRule';
import { ReferenceEntryScreen } from '../screens/Reference/ReferenceEntry';
import { ReferenceSetScreen } from '../screens/Reference/ReferenceSet';
import { DisclaimerScreen } from '../screens/Settings/Disclaimer';
import { LegalScreen } from '../screens/Settings/Legal';
import { LicencesScreen } from '../screens/Settings/Licences';
import { PaywallScreen } from '../screens/Subscription/Paywall';
import { useAppSelector } from '../store/hooks';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector((state) => state.settings.disclaimerAck);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Module" component={ModuleScreen} />
          <Stack.Screen name="Lesson" component={LessonScreen} />
          <Stack.Screen
            name="FigureZoom"
            component={FigureZoomScreen}
            // iOS 26 otherwise treats a pan of the figure as a swipe back.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
          <Stack.Screen name="CardStatistics" component={CardStatisticsScreen} />
          <Stack.Screen name="MockSetup" component={MockSetupScreen} />
          <Stack.Screen name="MockRun" component={MockRunScreen} />
          <Stack.Screen name="MockResult" component={MockResultScreen} />
          <Stack.Screen name="MockHistory" component={MockHistoryScreen} />
          <Stack.Screen name="OralPracticeSetup" component={OralPracticeSetupScreen} />
          <Stack.Screen name="OralPractice" component={OralPracticeScreen} />
          <Stack.Screen name="ColregsIndex" component={ColregsIndexScreen} />
          <Stack.Screen name="ColregsRule" component={ColregsRuleScreen} />
          <Stack.Screen name="ReferenceSet" component={ReferenceSetScreen} />
          <Stack.Screen name="ReferenceEntry" component={ReferenceEntryScreen} />
          <Stack.Screen name="OralLobby" component={OralLobbyScreen} />
          <Stack.Screen
            name="OralSession"
            component={OralSessionScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="OralReport" component={OralReportScreen} />
          <Stack.Screen name="OralHistory" component={OralHistoryScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
