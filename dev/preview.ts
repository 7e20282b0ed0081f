import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserServices } from './browser/createBrowserServices';
import { DeveloperTools } from './DeveloperTools';
import { DevelopmentRoot } from './DevelopmentRoot';
import { DeviceSimulator, type SimulatedConditions } from './fakes/DeviceSimulator';

declare global {
  interface Window {
    /** The handle that the browser tests and screenshots use. */
    developerTools: DeveloperTools;
  }
}

// Session storage survives a reload and "Delete my data", as a real store account would.
const CONDITIONS_KEY = 'simulatedConditions';
const savedConditions = JSON.parse(
  sessionStorage.getItem(CONDITIONS_KEY) ?? '{}',
) as Partial<SimulatedConditions>;
const simulator = new DeviceSimulator(savedConditions);
simulator.subscribe(() =>
  sessionStorage.setItem(CONDITIONS_KEY, JSON.stringify(simulator.getConditions())),
);

const tools = new DeveloperTools(createBrowserServices(simulator), simulator);
window.developerTools = tools;

registerRootComponent(() =>
  createElement(DevelopmentRoot, { tools, isPanelShown: !navigator.webdriver }),
);
