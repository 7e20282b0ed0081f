import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Services } from './Services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
