import { FONT_FAMILIES } from '../../../../theme/fonts';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

export const useLessonStyles = createThemedStyles(({ colors, tones }) => ({
  blocks: { gap: SPACING.lg },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  strong: { fontFamily: FONT_FAMILIES.bold },
  emphasis: { fontFamily: FONT_FAMILIES.semibold },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listMarker: { minWidth: 18 },
  listContent: { flex: 1, gap: SPACING.sm },
  callout: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  oralCallout: { backgroundColor: colors.accentSoft },
  warningCallout: { backgroundColor: tones.warning.fill },
  infoCallout: { backgroundColor: tones.info.fill },
  table: {
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tableHead: { backgroundColor: colors.surfaceVariant },
  tableRow: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  dividedTableRow: { borderTopWidth: 1, borderColor: colors.border },
  tableCell: { paddingHorizontal: 6, paddingVertical: SPACING.sm, flexBasis: 0, flexShrink: 1 },
  stackedCell: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));

export type LessonStyles = ReturnType<typeof useLessonStyles>;
