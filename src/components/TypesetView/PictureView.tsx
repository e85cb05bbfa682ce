import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import type { Picture } from '../../domain/richText/richText';
import { Icon } from '../Icon';

interface PictureViewProps {
  picture: Picture;
  /** Undefined while the picture loads, and when its file is not on this device. */
  uri: string | undefined;
  label: string;
  scale: number;
}

export function PictureView({ picture, uri, label, scale }: PictureViewProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="my-1 max-w-full overflow-hidden rounded-lg bg-raised"
      style={{ width: picture.width * scale }}
    >
      {/* A view of its own, because Yoga applies `aspectRatio` before `maxWidth`. */}
      <View
        className="w-full items-center justify-center"
        style={{ aspectRatio: picture.width / picture.height }}
      >
        {uri ? (
          <View className="h-full w-full bg-paper">
            <Image source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
          </View>
        ) : (
          <Icon icon={ImageIcon} color="muted" />
        )}
      </View>
    </View>
  );
}
