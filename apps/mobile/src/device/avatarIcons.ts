import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Code from 'lucide-react-native/icons/code';
import Compass from 'lucide-react-native/icons/compass';
import Dices from 'lucide-react-native/icons/dices';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Feather from 'lucide-react-native/icons/feather';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Rocket from 'lucide-react-native/icons/rocket';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Sigma from 'lucide-react-native/icons/sigma';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';

import type { AvatarIcon } from '../api';
import type { IconComponent } from '../design';

export const avatarIcons: Record<AvatarIcon, IconComponent> = {
  'book-open': BookOpen,
  brain: Brain,
  briefcase: Briefcase,
  'calendar-check': CalendarCheck,
  'chef-hat': ChefHat,
  code: Code,
  compass: Compass,
  dices: Dices,
  drama: Drama,
  dumbbell: Dumbbell,
  feather: Feather,
  'graduation-cap': GraduationCap,
  landmark: Landmark,
  languages: Languages,
  leaf: Leaf,
  lightbulb: Lightbulb,
  megaphone: Megaphone,
  music: Music,
  'piggy-bank': PiggyBank,
  rocket: Rocket,
  scale: Scale,
  search: Search,
  sigma: Sigma,
  smile: Smile,
  sparkles: Sparkles,
  wrench: Wrench,
};
