import { PICTURE_JPEG_QUALITY } from '../../src/domain/image/picture';
import { formatPicture } from '../../src/domain/richText/pictureMarkup';
import { addQuestions } from '../../src/services/bank/questions';
import type { DemoStep } from './demoContext';
import { type DemoQuestion, toQuestionDraft } from './questions/demoQuestion';
import { DERIVATIVE_QUESTIONS } from './questions/derivatives';
import { drawGraph } from './questions/drawGraph';
import { INTEGRAL_QUESTIONS } from './questions/integrals';
import { LIMIT_QUESTIONS } from './questions/limits';
import { OPTIMISATION_QUESTIONS } from './questions/optimisation';

function createGraphQuestion(fileId: string): DemoQuestion {
  const description = 'Straight lines from (0, 0) to (2, 2), then to (4, 2), then to (6, 0)';
  const picture = formatPicture({ fileId, width: 240, height: 120, description });
  return {
    week: 9,
    stem: `The graph of $f$ is drawn on unit squares. What is $\\int_0^6 f(x)\\,dx$?\n${picture}`,
    options: ['$6$', '$8$', '$10$', '$12$'],
    key: 'B',
  };
}

export const seedQuestions: DemoStep = async ({ services, workspace, course, outcomes }) => {
  const fileId = workspace.createId();
  const graph = drawGraph([
    [0, 0],
    [2, 2],
    [4, 2],
    [6, 0],
  ]);
  const bytes = await services.platform.images.encodeJpeg(graph, PICTURE_JPEG_QUALITY);
  const questionsByTopic = {
    Limits: LIMIT_QUESTIONS,
    Derivatives: DERIVATIVE_QUESTIONS,
    Optimisation: OPTIMISATION_QUESTIONS,
    Integrals: [...INTEGRAL_QUESTIONS, createGraphQuestion(fileId)],
  };
  const drafts = Object.entries(questionsByTopic).flatMap(([topic, questions], index) =>
    questions.map(question =>
      toQuestionDraft(question, { topic, outcomeIds: [outcomes[index].id] }),
    ),
  );
  const pictures = new Map([[fileId, { name: 'graph.jpg', mimeType: 'image/jpeg', bytes }]]);
  await addQuestions(workspace, { courseId: course.id, drafts, pictures });
};
