import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IllustratedSet } from '../domain/reference/setItems';

export type TabParams = {
  Home: undefined;
  Reference: undefined;
  Glossary: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Module: { moduleId: string };
  Lesson: { moduleId: string; lessonId: string };
  FigureZoom: { moduleId: string; reference: string; caption?: string };
  /** Without `moduleId`, every unlocked module. */
  Flashcards: { moduleId?: string };
  CardStatistics: { moduleId?: string };
  Readiness: { moduleId?: string };
  MockSetup: { scope: string };
  MockRun: { mockId: string };
  MockResult: { attemptId: string };
  MockHistory: undefined;
  OralPracticeSetup: undefined;
  OralPractice: { moduleId: string };
  OralLobby: undefined;
  OralSession: { sittingId: string; wsUrl: string };
  OralReport: { sittingId: string };
  OralHistory: undefined;
  Paywall: undefined;
  Legal: { documentName: 'privacy' | 'terms' };
  Disclaimer: undefined;
  Licences: undefined;
  ColregsIndex: undefined;
  /** A Rule or Annex, or one of its paragraphs to scroll to. */
  ColregsRule: { citedRef: string };
  ReferenceSet: { set: IllustratedSet };
  ReferenceEntry: { entryId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
