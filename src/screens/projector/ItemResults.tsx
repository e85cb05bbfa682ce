import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { AggregateView } from '../../components/AggregateView';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TypesetView } from '../../components/TypesetView';
import type { ProjectorView } from '../../contract/liveSchemas';
import { useLocale } from '../../hooks/useLocale';
import { ProjectorText } from './ProjectorPage';

const CLOUD_HEIGHT = 500;

/** The aggregate of one item at a time. */
export function ItemResults({ results }: { results: NonNullable<ProjectorView['itemResults']> }) {
  const { t } = useLocale();
  const [itemIndex, setItemIndex] = useState(0);
  const { prompt, aggregate } = results[itemIndex];
  return (
    <>
      <Card isPadded={false} className="gap-5 p-8">
        <TypesetView text={prompt.stem.text} fontSize={34} />
        <AggregateView
          size="projector"
          aggregate={aggregate}
          optionLabels={prompt.options.map(option => option.label)}
          cloudHeight={CLOUD_HEIGHT}
        />
      </Card>
      {results.length > 1 && (
        <View className="flex-row items-center justify-center gap-6">
          <IconButton
            variant="primary"
            icon={ChevronLeft}
            label={t('student.answer.previous')}
            isDisabled={itemIndex === 0}
            onPress={() => setItemIndex(itemIndex - 1)}
          />
          <ProjectorText className="shrink">
            {t('classroom.questionOf', { number: itemIndex + 1, total: results.length })}
          </ProjectorText>
          <IconButton
            variant="primary"
            icon={ChevronRight}
            label={t('common.next')}
            isDisabled={itemIndex === results.length - 1}
            onPress={() => setItemIndex(itemIndex + 1)}
          />
        </View>
      )}
    </>
  );
}
