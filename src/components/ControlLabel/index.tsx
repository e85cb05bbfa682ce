import { View } from 'react-native';
import { AppText } from '../AppText';

export interface ControlLabelProps {
  label: string;
  description?: string;
}

/** The text beside a switch, checkbox or radio button. */
export function ControlLabel({ label, description }: ControlLabelProps) {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="bodyStrong">{label}</AppText>
      {description ? (
        <AppText variant="small" color="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
