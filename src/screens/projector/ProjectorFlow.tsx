import { View } from 'react-native';
import { CodeInput } from '../../components/CodeInput';
import { useProjectorAdmission } from '../../hooks/queries/admission';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { ProjectorPage, ProjectorText } from './ProjectorPage';
import { ProjectorPlaceholder } from './ProjectorPlaceholder';
import { PROJECTOR_VIEWS } from './projectorViews';

interface ProjectorFlowProps {
  /** The link's code in the current URL. */
  code?: string;
  openCode(code: string): void;
}

function LinkCodeStep({ error, onComplete }: { error?: string; onComplete(code: string): void }) {
  const { t } = useLocale();
  return (
    <ProjectorPage>
      <View className="w-full max-w-[760px] gap-6 self-center">
        <ProjectorText variant="title" headingLevel={1} className="text-center">
          {t('classroom.projector.codeTitle')}
        </ProjectorText>
        <ProjectorText color={error ? 'bad' : 'muted'} role="status" className="text-center">
          {error ?? t('classroom.projector.codeMessage')}
        </ProjectorText>
        <CodeInput
          label={t('classroom.projector.codeLabel')}
          characters="alphanumeric"
          onComplete={onComplete}
        />
      </View>
    </ProjectorPage>
  );
}

function LinkedSession({ code, openCode }: Required<ProjectorFlowProps>) {
  const { t } = useLocale();
  const { data: admission, error, refetch } = useProjectorAdmission(code);
  if (admission) {
    const SessionView = PROJECTOR_VIEWS[admission.kind];
    return <SessionView admission={admission} />;
  }
  if (!error) return <ProjectorPlaceholder error={null} />;
  return (
    <LinkCodeStep
      error={describeError(error, t)}
      onComplete={typedCode => (typedCode === code ? refetch() : openCode(typedCode))}
    />
  );
}

/** The read-only page for the classroom computer. */
export function ProjectorFlow({ code, openCode }: ProjectorFlowProps) {
  if (!code) return <LinkCodeStep onComplete={openCode} />;
  return <LinkedSession key={code} code={code} openCode={openCode} />;
}
