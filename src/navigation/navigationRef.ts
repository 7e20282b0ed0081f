import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './routes';

/** Navigation for code outside any screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
