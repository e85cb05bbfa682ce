import { EvidenceScreen } from '../../screens/accreditation/EvidenceScreen';
import { LearningOutcomeScreen } from '../../screens/accreditation/LearningOutcomeScreen';
import { LinkQuestionsScreen } from '../../screens/accreditation/LinkQuestionsScreen';
import { ProgramOutcomeScreen } from '../../screens/accreditation/ProgramOutcomeScreen';
import { MappingMatrixScreen } from '../../screens/outcomes/MappingMatrixScreen';
import { ProgramOutcomesScreen } from '../../screens/outcomes/ProgramOutcomesScreen';
import type { AccreditationParams } from '../params/accreditation';
import type { RouteTable } from './routeTable';

export const accreditationRoutes: RouteTable<AccreditationParams> = {
  ProgramOutcomes: { path: 'program-outcomes', screen: ProgramOutcomesScreen },
  ProgramOutcome: { path: 'program-outcomes/:programOutcomeId', screen: ProgramOutcomeScreen },
  LearningOutcome: { path: 'courses/:courseId/outcomes/:outcomeId', screen: LearningOutcomeScreen },
  LinkQuestions: {
    path: 'courses/:courseId/outcomes/:outcomeId/questions',
    screen: LinkQuestionsScreen,
  },
  MappingMatrix: { path: 'courses/:courseId/mapping', screen: MappingMatrixScreen },
  Evidence: { path: 'evidence/:evidenceId', screen: EvidenceScreen },
};
