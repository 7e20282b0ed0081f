import type { Module } from '../domain/syllabus/types';
import syllabus from './generated/syllabus.json';
import { getById } from './getById';

/** The modules in syllabus order, with lesson titles and card ids but no study text. */
export const MODULES: Module[] = syllabus;

export const FREE_MODULE_ID = 'colregs';

export function getModule(moduleId: string): Module {
  return getById(MODULES, moduleId);
}
