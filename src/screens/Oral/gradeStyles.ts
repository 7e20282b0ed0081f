import Award from 'lucide-react-native/icons/award';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import type { OralGrade } from '../../domain/oral/report';
import { BRAND_COLORS } from '../../theme/colors';

export const GRADE_STYLES = {
  not_yet: {
    labelKey: 'oral.grades.notYet',
    icon: Hourglass,
    tone: 'error',
    color: BRAND_COLORS.coral,
  },
  borderline: {
    labelKey: 'oral.grades.borderline',
    icon: Scale,
    tone: 'warning',
    color: BRAND_COLORS.amber,
  },
  ready: { labelKey: 'oral.grades.ready', icon: Award, tone: 'success', color: BRAND_COLORS.lime },
} as const satisfies Record<OralGrade, object>;
