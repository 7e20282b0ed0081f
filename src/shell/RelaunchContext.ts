import { createRequiredContext } from '../hooks/createRequiredContext';

/** The hook returns a function that reloads the stored data and starts from the first screen. */
export const [RelaunchProvider, useRelaunch] = createRequiredContext<() => void>('Relaunch');
