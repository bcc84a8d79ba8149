import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

export const SCAN_MODES = ['code', 'visual', 'text', 'coins'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const MODE_ICONS: Record<ScanMode, LucideIcon> = {
  code: ScanBarcode,
  visual: ShoppingBag,
  text: ScanText,
  coins: Coins,
};

/** Width divided by height. */
export const FRAME_ASPECT_RATIOS: Record<ScanMode, number> = {
  code: 1.35,
  visual: 0.78,
  text: 0.72,
  coins: 0.9,
};
