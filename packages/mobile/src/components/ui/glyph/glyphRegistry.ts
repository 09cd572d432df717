// Each icon is imported by path, because the package's index adds 2.3 MB to the bundle.
import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Amphora from "lucide-react-native/icons/amphora";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import BookOpen from "lucide-react-native/icons/book-open";
import BookOpenText from "lucide-react-native/icons/book-open-text";
import Bookmark from "lucide-react-native/icons/bookmark";
import Bridge from "lucide-react-native/icons/bridge";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Copy from "lucide-react-native/icons/copy";
import DoorOpen from "lucide-react-native/icons/door-open";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import Headphones from "lucide-react-native/icons/headphones";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import Layers from "lucide-react-native/icons/layers";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import Moon from "lucide-react-native/icons/moon";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import Square from "lucide-react-native/icons/square";
import Sunrise from "lucide-react-native/icons/sunrise";
import Timer from "lucide-react-native/icons/timer";
import Trash2 from "lucide-react-native/icons/trash-2";
import TreePine from "lucide-react-native/icons/tree-pine";
import Undo2 from "lucide-react-native/icons/undo-2";
import Upload from "lucide-react-native/icons/upload";
import Users from "lucide-react-native/icons/users";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import X from "lucide-react-native/icons/x";

import { BowGlyph, LotusGlyph, MalaGlyph, MoktakGlyph, TempleGlyph } from "./practiceGlyphs";

export const GLYPHS = {
  "a-large-small": ALargeSmall,
  amphora: Amphora,
  bell: Bell,
  "bell-ring": BellRing,
  "book-open": BookOpen,
  "book-open-text": BookOpenText,
  bookmark: Bookmark,
  bow: BowGlyph,
  bridge: Bridge,
  "calendar-days": CalendarDays,
  "chart-column": ChartColumn,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "circle-alert": CircleAlert,
  copy: Copy,
  "door-open": DoorOpen,
  download: Download,
  ellipsis: Ellipsis,
  flame: Flame,
  footprints: Footprints,
  headphones: Headphones,
  heart: Heart,
  info: Info,
  languages: Languages,
  layers: Layers,
  lotus: LotusGlyph,
  mala: MalaGlyph,
  map: MapIcon,
  "map-pin": MapPin,
  minus: Minus,
  moktak: MoktakGlyph,
  moon: Moon,
  pause: Pause,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  "rotate-ccw": RotateCcw,
  "scroll-text": ScrollText,
  search: Search,
  settings: Settings,
  "share-2": Share2,
  square: Square,
  sunrise: Sunrise,
  temple: TempleGlyph,
  timer: Timer,
  "trash-2": Trash2,
  "tree-pine": TreePine,
  "undo-2": Undo2,
  upload: Upload,
  users: Users,
  "volume-2": Volume2,
  "volume-x": VolumeX,
  x: X,
};

export type GlyphName = keyof typeof GLYPHS;
