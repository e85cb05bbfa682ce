import type { Prompt } from '../../../contract/liveSchemas';
import type { Answer } from '../../../domain/live/records';

export interface AnswerInputProps {
  prompt: Prompt;
  answer: Answer;
  pictureUris: Record<string, string>;
  onChange(answer: Answer): void;
  /** The page must not scroll while a row is dragged. */
  onDraggingChange(isDragging: boolean): void;
}
