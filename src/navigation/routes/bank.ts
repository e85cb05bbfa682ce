import {
  DuplicateQuestionScreen,
  EditQuestionScreen,
  NewQuestionScreen,
} from '../../screens/bank/editor/QuestionScreens';
import { ImportBankScreen } from '../../screens/bank/import/ImportBankScreen';
import type { BankParams } from '../params/bank';
import type { RouteTable } from './routeTable';

export const bankRoutes: RouteTable<BankParams> = {
  NewQuestion: { path: 'courses/:courseId/questions/new', screen: NewQuestionScreen },
  ImportBank: { path: 'courses/:courseId/questions/import', screen: ImportBankScreen },
  EditQuestion: { path: 'questions/:questionId', screen: EditQuestionScreen },
  DuplicateQuestion: { path: 'questions/:questionId/duplicate', screen: DuplicateQuestionScreen },
};
