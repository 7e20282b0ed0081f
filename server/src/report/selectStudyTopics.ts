import type { ReportItem, StudyTopic } from '../api/reportSchemas.js';

const TOPIC_COUNT = 3;

const REASONS_BY_SEVERITY: StudyTopic['reason'][] = [
  'unsafe_action',
  'critical_point_missed',
  'point_missed',
  'point_prompted',
];

function listTopics(item: ReportItem): StudyTopic[] {
  const { questionId, moduleId, lessonId, title } = item;
  const missedPoints = item.markingPoints.filter((point) => point.outcome === 'missed');
  const entriesByReason = {
    unsafe_action: item.unsafeActions,
    critical_point_missed: missedPoints.filter((point) => point.isCritical),
    point_missed: missedPoints.filter((point) => !point.isCritical),
    point_prompted: item.markingPoints.filter((point) => point.outcome === 'prompted'),
  };
  return REASONS_BY_SEVERITY.flatMap((reason) =>
    entriesByReason[reason].map(({ text, citations }) => ({
      reason,
      questionId,
      moduleId,
      lessonId,
      title,
      text,
      citations,
    })),
  );
}

/**
 * Picks the most serious gaps. Gaps of equal severity are spread across questions, starting with
 * the question that lost the most points.
 */
export function selectStudyTopics(items: ReportItem[]): StudyTopic[] {
  const getLostPoints = (item: ReportItem): number => item.maxPoints - item.points;
  const getSeverityIndex = (topic: StudyTopic): number => REASONS_BY_SEVERITY.indexOf(topic.reason);

  return items
    .toSorted((left, right) => getLostPoints(right) - getLostPoints(left))
    .flatMap((item) => listTopics(item).map((topic, indexInItem) => ({ topic, indexInItem })))
    .sort(
      (left, right) =>
        getSeverityIndex(left.topic) - getSeverityIndex(right.topic) ||
        left.indexInItem - right.indexInItem,
    )
    .slice(0, TOPIC_COUNT)
    .map(({ topic }) => topic);
}
