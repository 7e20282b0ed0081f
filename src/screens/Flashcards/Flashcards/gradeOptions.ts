import { Grade } from '../../../domain/flashcards/cardState';

export const GRADE_OPTIONS = [
  { name: 'again', grade: Grade.Again, tone: 'error' },
  { name: 'hard', grade: Grade.Hard, tone: 'warning' },
  { name: 'good', grade: Grade.Good, tone: 'success' },
  { name: 'easy', grade: Grade.Easy, tone: 'info' },
] as const;
