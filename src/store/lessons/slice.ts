import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LessonProgress } from '../../domain/progress/lessonProgress';

const initialState: LessonProgress = {};

export const lessonsSlice = createSlice({
  name: 'lessons',
  initialState,
  reducers: {
    markLessonRead(state, action: PayloadAction<{ lessonId: string; readAt: string }>) {
      state[action.payload.lessonId] = action.payload;
    },
    markLessonUnread(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { markLessonRead, markLessonUnread } = lessonsSlice.actions;
