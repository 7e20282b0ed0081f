import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from '../src/services/createNativeServices';
import { DeveloperTools } from './DeveloperTools';
import { DevelopmentRoot } from './DevelopmentRoot';
import { createSimulatedServices } from './fakes/createSimulatedServices';
import { DeviceSimulator } from './fakes/DeviceSimulator';
import { createLocalOralApi } from './localServer';

const simulator = new DeviceSimulator();
const services = {
  ...createNativeServices(),
  ...createSimulatedServices(simulator),
  oralApi: createLocalOralApi(simulator),
};
const tools = new DeveloperTools(services, simulator);

registerRootComponent(() => createElement(DevelopmentRoot, { tools, isPanelShown: true }));
