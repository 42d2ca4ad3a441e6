import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import IceSkate from 'lucide-react-native/icons/ice-skate';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import PersonWalking from 'lucide-react-native/icons/person-walking';
import PersonWalkingStick from 'lucide-react-native/icons/person-walking-stick';
import PersonWheelchair from 'lucide-react-native/icons/person-wheelchair-mobility';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ActivityType } from '../../domain/types';

export const ACTIVITY_ICONS: Record<ActivityType, LucideIcon> = {
  running: PersonRunning,
  walking: PersonWalking,
  hiking: PersonWalkingStick,
  cycling: Bike,
  swimming: PersonSwimming,
  paddling: Kayak,
  rowing: Waves,
  skiing: MountainSnow,
  snowboarding: Snowflake,
  skating: IceSkate,
  wheelchair: PersonWheelchair,
  climbing: Mountain,
  strength: Dumbbell,
  yoga: Flower,
  other: Activity,
};
