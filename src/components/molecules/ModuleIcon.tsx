import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Binoculars from 'lucide-react-native/icons/binoculars';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import Cone from 'lucide-react-native/icons/cone';
import Droplets from 'lucide-react-native/icons/droplets';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { ToneName } from '../../theme/colors';
import { IconTile } from '../atoms/IconTile';

interface ModuleAppearance {
  icon: LucideIcon;
  tone: ToneName;
}

const DEFAULT_APPEARANCE: ModuleAppearance = { icon: ShipWheel, tone: 'success' };

const APPEARANCES: Record<string, ModuleAppearance> = {
  navigation: { icon: Compass, tone: 'info' },
  colregs: DEFAULT_APPEARANCE,
  lights: { icon: Lightbulb, tone: 'warning' },
  buoyage: { icon: Cone, tone: 'teal' },
  watchkeeping: { icon: Binoculars, tone: 'violet' },
  meteorology: { icon: CloudSun, tone: 'info' },
  stability: { icon: Scale, tone: 'teal' },
  construction: { icon: Wrench, tone: 'warning' },
  'ship-handling': { icon: Anchor, tone: 'info' },
  tenders: { icon: Sailboat, tone: 'violet' },
  safety: { icon: LifeBuoy, tone: 'warning' },
  firefighting: { icon: Flame, tone: 'error' },
  pollution: { icon: Droplets, tone: 'teal' },
  compliance: { icon: ClipboardCheck, tone: 'violet' },
  communications: { icon: RadioTower, tone: 'info' },
  signals: { icon: Flag, tone: 'error' },
};

export function ModuleIcon({ moduleId }: { moduleId: string }): ReactElement {
  return <IconTile {...(APPEARANCES[moduleId] ?? DEFAULT_APPEARANCE)} />;
}
