import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ActivityType, IsoDate, PublishedContent } from '@ritumitra/domain';
import type { AdminRoutes } from './adminRoutes';

export type SignInRoutes = {
  LanguagePicker: undefined;
  PhoneEntry: undefined;
  CodeEntry: { phone: string };
};

export type FarmerTabRoutes = {
  Home: undefined;
  Weather: undefined;
  Calendar: { plotId?: string } | undefined;
  Tracker: { plotId?: string } | undefined;
  Advice: undefined;
};

/** Screens that every role can open from Settings. */
export type AccountRoutes = {
  ProfileForm: undefined;
  PendingWrites: undefined;
  Credits: undefined;
};

export type FarmerRoutes = {
  FarmerTabs: NavigatorScreenParams<FarmerTabRoutes> | undefined;
  ProfileSetup: undefined;
  Settings: undefined;
  FarmList: undefined;
  FarmDetail: { farmId: string };
  FarmForm: { farmId?: string; isOnboarding?: boolean } | undefined;
  PlotDetail: { plotId: string };
  PlotForm: { farmId: string; plotId?: string };
  PlotIrrigation: { plotId: string };
  PumpFlow: { plotId: string };
  WeatherDay: { farmId: string; date: IsoDate };
  Station: { farmId: string };
  AlertList: undefined;
  AlertDetail: { alertId: string };
  TaskDetail: { taskId: string };
  TaskForm: { plotId: string; taskId?: string };
  /** `taskId` prefills the form from that task, and saving completes it. */
  ActivityForm:
    { activityId?: string; plotId?: string; type?: ActivityType; taskId?: string } | undefined;
  /** `questionId` corrects a question that the server refused. */
  QuestionForm: { plotId?: string; text?: string; questionId?: string } | undefined;
  QuestionThread: { questionId: string };
  VideoPlayer: { video: PublishedContent };
  Article: { article: PublishedContent };
};

export type ExpertTabRoutes = {
  Queue: undefined;
  Assignments: undefined;
  Settings: undefined;
};

export type ExpertRoutes = {
  ExpertTabs: undefined;
  ExpertThread: { questionId: string };
};

export type AppRoutes = SignInRoutes & AccountRoutes & FarmerRoutes & ExpertRoutes & AdminRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = StackScreenProps<AppRoutes, Name>;

export const navigationRef = createNavigationContainerRef<AppRoutes>();
