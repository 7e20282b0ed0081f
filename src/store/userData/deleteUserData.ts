import type { AppThunk } from '../createStore';
import { requestServerDeletion } from '../oral/serverDeletion';

/** Wipes the device and queues the server's deletion. It is idempotent. Relaunch afterwards. */
export function deleteUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    await services.reminders.cancelDaily();
    await services.sharing.removeSharedFiles();
    await dispatch(requestServerDeletion());
    await repository.deleteAll();
  };
}
