import { refreshEntitlement } from '../src/store/entitlement/thunks';
import { openStore } from '../src/store/openStore';
import { SittingController } from '../src/store/oral/SittingController';
import { createSitting } from '../src/store/oral/thunks';
import { SUBSCRIPTION, TestDevice } from './TestDevice';

export async function openSubscriberStore(device = new TestDevice({ subscription: SUBSCRIPTION })) {
  const { store, repository } = await openStore(device.services);
  await store.dispatch(refreshEntitlement());
  return { device, store, repository, server: device.oralServer };
}

/** Connects a sitting without the user interface. Its first prompt has not arrived yet. */
export async function connectSitting(device?: TestDevice) {
  const opened = await openSubscriberStore(device);
  const { sittingId, wsUrl } = await opened.store.dispatch(createSitting([]));
  const controller = new SittingController(
    opened.device.services,
    opened.store.dispatch,
    sittingId,
  );
  controller.connect(wsUrl);
  return { ...opened, controller };
}
