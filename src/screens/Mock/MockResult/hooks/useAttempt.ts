import { useEffect, useState } from 'react';
import type { MockAttempt } from '../../../../domain/mockExams/mockAttempt';
import { useAppDispatch } from '../../../../store/hooks';
import { loadAttempt } from '../../../../store/mocks/thunks';

export function useAttempt(attemptId: string): MockAttempt | 'loading' | 'unreadable' {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<MockAttempt | 'loading' | 'unreadable'>('loading');

  useEffect(() => {
    dispatch(loadAttempt(attemptId)).then(
      (storedAttempt) => setAttempt(storedAttempt ?? 'unreadable'),
      () => setAttempt('unreadable'),
    );
  }, [attemptId, dispatch]);

  return attempt;
}
