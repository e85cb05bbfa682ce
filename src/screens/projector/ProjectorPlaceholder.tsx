import Presentation from 'lucide-react-native/icons/presentation';
import { View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { ProjectorPage, ProjectorText } from './ProjectorPage';

/** Fills the projector while its content loads, or says why there is none. */
export function ProjectorPlaceholder({ error }: { error: unknown }) {
  const { t } = useLocale();
  return (
    <ProjectorPage>
      <View className="max-w-[900px] items-center gap-8 self-center">
        <Illustration icon={Presentation} width={300} />
        <ProjectorText variant="strong" headingLevel={1} className="text-center">
          {error ? describeError(error, t) : t('common.loading')}
        </ProjectorText>
      </View>
    </ProjectorPage>
  );
}
