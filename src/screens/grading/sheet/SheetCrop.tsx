import { Image, View } from 'react-native';
import { expandBox, findAnswerArea } from '../../../domain/grading/sheetAreas';
import type { Box } from '../../../domain/sheet/layout';
import type { DisplayedPicture } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';

const HANDWRITING_MARGIN_MM = 1;

const toPercent = (ratio: number) => `${ratio * 100}%` as const;

interface SheetCropProps {
  picture: DisplayedPicture;
  /** In the layout's millimetres. Defaults to the whole page. */
  area?: Box;
  label: string;
  /** The largest scale, in points a millimetre. The crop shrinks to fit its parent. */
  maxScale?: number;
}

export function SheetCrop({ picture: { layout, uri }, area, label, maxScale = 5 }: SheetCropProps) {
  const { x, y, width, height } = area ?? {
    x: 0,
    y: 0,
    width: layout.width,
    height: layout.height,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full overflow-hidden rounded-lg bg-paper"
      style={{ maxWidth: width * maxScale }}
    >
      {/* A view of its own, because Yoga applies `aspectRatio` before `maxWidth`. */}
      <View style={{ width: '100%', aspectRatio: width / height }}>
        <Image
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={{
            position: 'absolute',
            left: toPercent(-x / width),
            top: toPercent(-y / height),
            width: toPercent(layout.width / width),
            height: toPercent(layout.height / height),
          }}
        />
      </View>
    </View>
  );
}

interface FieldCropProps {
  picture: DisplayedPicture | undefined;
  field: 'nameBox' | 'numberGrid' | 'bookletBox';
  maxScale?: number;
}

export function FieldCrop({ picture, field, maxScale }: FieldCropProps) {
  const { t } = useLocale();
  const area = picture?.layout.pages[picture.pageIndex][field];
  if (!area) return null;
  return (
    <SheetCrop
      picture={picture}
      area={expandBox(area, HANDWRITING_MARGIN_MM)}
      label={t(`grading.crops.${field}`)}
      maxScale={maxScale}
    />
  );
}

export function WrittenAnswerCrop({
  pictures,
  answerIndex,
}: {
  pictures: readonly DisplayedPicture[];
  answerIndex: number;
}) {
  const { t } = useLocale();
  return pictures.map(picture => {
    const area = findAnswerArea(picture.layout.pages[picture.pageIndex], answerIndex);
    return (
      area && (
        <SheetCrop
          key={picture.pageIndex}
          picture={picture}
          area={expandBox(area, HANDWRITING_MARGIN_MM)}
          label={t('grading.crops.answer', { number: answerIndex + 1 })}
        />
      )
    );
  });
}
