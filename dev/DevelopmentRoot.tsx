import { useSyncExternalStore, type ReactElement } from 'react';
import { App } from '../src/App';
import type { DeveloperTools } from './DeveloperTools';
import { DeveloperPanel } from './panel/DeveloperPanel';

interface DevelopmentRootProps {
  tools: DeveloperTools;
  isPanelShown: boolean;
}

export function DevelopmentRoot({ tools, isPanelShown }: DevelopmentRootProps): ReactElement {
  const launchKey = useSyncExternalStore(tools.subscribeToLaunches, tools.getLaunchKey);
  return (
    <>
      {launchKey !== null && <App key={launchKey} services={tools.services} />}
      {isPanelShown && <DeveloperPanel tools={tools} />}
    </>
  );
}
