import type { AppThunk } from '../createStore';
import { selectEntitlement } from '../entitlement/selectors';

/**
 * Removes any recording and stores the credentials for `DELETE /me`, outside the repository.
 * Call it just before `repository.deleteAll()`. The request is sent from the next launch on.
 */
export function requestServerDeletion(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    await services.audioRecorder.stop();
    await services.credentials.scheduleDeletion(selectEntitlement(getState())?.receipt ?? null);
  };
}

/** Sends the pending `DELETE /me`, if there is one. Rejects while it remains pending. */
export function completeServerDeletion(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { credentials, oralApi } }) => {
    if (oralApi) await credentials.completeDeletion(oralApi.deleteUserData);
  };
}
