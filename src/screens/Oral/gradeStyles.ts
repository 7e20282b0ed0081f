import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import type { OralGrade } from '../../domain/oral/report';
import { BRAND_COLORS, type ToneName } from '../../theme/colors';

export const GRADE_STYLES: Record<OralGrade, { icon: LucideIcon; tone: ToneName; color: string }> =
  {
    not_yet: { icon: Hourglass, tone: 'error', color: BRAND_COLORS.coral },
    borderline: { icon: Scale, tone: 'warning', color: BRAND_COLORS.amber },
    ready: { icon: Award, tone: 'success', color: BRAND_COLORS.lime },
  };
