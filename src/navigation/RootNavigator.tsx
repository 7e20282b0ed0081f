import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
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
          <Stack.Screen name="ColregsIndex" component={ColregsIndexScreen} />
          <Stack.Screen name="ColregsRule" component={ColregsRuleScreen} />
          <Stack.Screen name="ReferenceSet" component={ReferenceSetScreen} />
          <Stack.Screen name="ReferenceEntry" component={ReferenceEntryScreen} />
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
