import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { palettes, shadows } from '../../theme';

/** The share of the card's width that stays blank on each side, which scanners need. */
const QUIET_ZONE_RATIO = 0.08;

interface QrCodeProps {
  value: string;
  /** The side of the card, quiet zone included. */
  size: number;
  /** For screen readers. */
  label: string;
}

/** A QR code on a white card, in dark mode too. */
export function QrCode({ value, size, label }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center rounded-2xl bg-paper"
      style={[shadows.card, { width: size, height: size }]}
    >
      <QrCodeSvg
        value={value}
        size={Math.round(size * (1 - 2 * QUIET_ZONE_RATIO))}
        color={palettes.light['on-paper']}
        backgroundColor={palettes.light.paper}
      />
    </View>
  );
}
