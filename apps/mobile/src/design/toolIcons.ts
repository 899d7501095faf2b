import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Drama from 'lucide-react-native/icons/drama';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';

import type { ToolName } from './colors';
import type { IconComponent } from './Icon';

export const toolIcons: Record<ToolName, IconComponent> = {
  chat: MessageCircle,
  image: Image,
  video: Clapperboard,
  music: Music,
  pdf: FileText,
  transcribe: AudioLines,
  characters: Drama,
  recorder: CircleDot,
};
