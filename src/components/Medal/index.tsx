import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { getInitials } from '../../domain/analysis/getInitials';
import { useLocale } from '../../hooks/useLocale';
import { shadows } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function TrophyBadge({ diameter }: { diameter: number }) {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.fullScoreBadge')}
      className="items-center justify-center rounded-full border border-gold bg-on-gold"
      style={{ width: diameter, height: diameter }}
    >
      <Icon icon={Trophy} size={diameter * 0.54} color="gold" />
    </View>
  );
}

interface MedalProps {
  name: string;
  diameter: number;
  hasTrophy?: boolean;
}

/** A student's initials in a ring. */
export function Medal({ name, diameter, hasTrophy = false }: MedalProps) {
  const { language } = useLocale();
  const badgeOffset = -diameter * 0.06;
  return (
    <View style={{ width: diameter, height: diameter }}>
      <View
        aria-hidden
        className="flex-1 rounded-full border-on-paper bg-paper"
        style={[
          shadows.floating,
          { borderWidth: Math.max(2, diameter / 26), padding: diameter / 30 },
        ]}
      >
        <View
          className="flex-1 items-center justify-center rounded-full border-gold"
          style={{ borderWidth: Math.max(1, diameter / 44) }}
        >
          <AppText
            variant="custom"
            color="on-paper"
            allowFontScaling={false}
            className="font-display"
            style={{ fontSize: diameter * 0.31, lineHeight: diameter * 0.42 }}
          >
            {getInitials(name, language)}
          </AppText>
        </View>
      </View>
      {hasTrophy && (
        <View className="absolute" style={{ right: badgeOffset, bottom: badgeOffset }}>
          <TrophyBadge diameter={Math.max(20, diameter * 0.37)} />
        </View>
      )}
    </View>
  );
}
