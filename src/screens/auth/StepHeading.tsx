import { View } from 'react-native';
import { AppText } from '../../components/AppText';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2 pb-3 pt-6">
      <AppText variant="title" headingLevel={2}>
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}
