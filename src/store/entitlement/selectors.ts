import { getModule, MODULES } from '../../content/syllabus';
import {
  getAccessStatus,
  hasPaidAccess,
  type AccessStatus,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import { FULL_SCOPE } from '../../domain/mockExams/mockAttempt';
import type { Module } from '../../domain/syllabus/types';
import type { RootState } from '../createStore';
import { selectNow } from '../environment/selectors';

const FREE_MODULES = MODULES.filter((module) => module.free);

export function selectEntitlement(state: RootState): Entitlement | null {
  return state.entitlement.cached;
}

export function selectAccessStatus(state: RootState): AccessStatus {
  return getAccessStatus(selectEntitlement(state), selectNow(state));
}

/** Whether the cached subscription has passed its `expiresAt`. */
export function selectIsPastExpiry(state: RootState): boolean {
  const expiresAt = selectEntitlement(state)?.expiresAt ?? null;
  return expiresAt !== null && selectNow(state) > new Date(expiresAt);
}

export function selectHasPaidAccess(state: RootState): boolean {
  return hasPaidAccess(selectAccessStatus(state));
}

export function selectUnlockedModules(state: RootState): Module[] {
  return selectHasPaidAccess(state) ? MODULES : FREE_MODULES;
}

/** `scope` is a module id or `FULL_SCOPE`. */
export function selectIsUnlocked(state: RootState, scope: string): boolean {
  return selectHasPaidAccess(state) || (scope !== FULL_SCOPE && getModule(scope).free);
}
