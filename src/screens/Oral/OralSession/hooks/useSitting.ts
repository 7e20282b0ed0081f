import { useEffect, useState, useSyncExternalStore } from 'react';
import type { SittingState } from '../../../../domain/oral/sittingState';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../store/hooks';
import { SittingController } from '../../../../store/oral/SittingController';

/** Connects on mount and abandons the sitting on unmount. */
export function useSitting(
  sittingId: string,
  wsUrl: string,
): { controller: SittingController; state: SittingState } {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [controller] = useState(() => new SittingController(services, dispatch, sittingId));
  useEffect(() => controller.connect(wsUrl), [controller, wsUrl]);
  return { controller, state: useSyncExternalStore(controller.subscribe, controller.getState) };
}
