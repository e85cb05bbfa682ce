import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';

/** Confirms that the server has stored what the student sent. */
export function ReceiptCard({ title, message }: { title: string; message: string }) {
  return (
    <Card role="status" isPadded={false} className="items-center gap-2 px-6 py-10">
      <View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-highlight">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-gold">
          <Icon icon={Check} size={44} color="on-gold" />
        </View>
      </View>
      <AppText variant="display" headingLevel={2} className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </Card>
  );
}
