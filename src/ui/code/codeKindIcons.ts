import type { LucideIcon } from 'lucide-react-native';
import Barcode from 'lucide-react-native/icons/barcode';
import Calendar from 'lucide-react-native/icons/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';

import type { CodeKind } from '@/core/codes/codeKind';

export const CODE_KIND_ICONS: Record<CodeKind, LucideIcon> = {
  url: Link,
  wifi: Wifi,
  product: Barcode,
  text: Type,
  contact: UserRound,
  email: Mail,
  phone: Phone,
  sms: MessageSquare,
  geo: MapPin,
  event: Calendar,
  otp: ShieldCheck,
  passkey: KeyRound,
};

export function isCodeKind(name: string): name is CodeKind {
  return name in CODE_KIND_ICONS;
}
