import { createSeededRandom } from '../../src/domain/common/random';
import type { GreyImage } from '../../src/domain/image/greyImage';
import { findMarkers } from '../../src/domain/sheet/findMarkers';
import type { Point } from '../../src/domain/sheet/layout';
import type { ImageCodec } from '../../src/platform/types/scanning';
import { loadGradedExam } from '../../src/services/grading/loadGradedExam';
import { toDataUri } from '../../src/services/richText/loadPictureUris';
import { exportSheetLayout } from '../../src/services/sheets/sheetLayouts';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { photographSheet } from '../sheets/photographSheet';
import { renderFilledSheet } from '../sheets/renderFilledSheet';
import { chooseNextSheet } from './chooseNextSheet';

export interface SimulatedFrame {
  image: GreyImage;
  markers: Point[] | null;
  uri: string;
}

/** Exports a layout if the exam has none yet, as printing its sheets would have. */
export async function photographNextSheet(
  workspace: Workspace,
  images: ImageCodec,
  examId: string,
  skipCount: number,
): Promise<SimulatedFrame | null> {
  const gradedExam = await loadGradedExam(workspace, examId);
  if (!gradedExam?.exam.currentGenerationId) return null;
  const layout = await exportSheetLayout(workspace, gradedExam.exam.currentGenerationId);
  const page = chooseNextSheet(gradedExam, layout, skipCount);
  if (!page) return null;

  const { marks, pageIndex, seed } = page;
  const rotationDegrees = 8 * createSeededRandom(seed)() - 4;
  const image = photographSheet(renderFilledSheet(layout, marks, { pageIndex, seed }), {
    rotationDegrees,
    tiltDegrees: 8,
    seed,
  });
  const uri = toDataUri({ mimeType: 'image/jpeg', bytes: await images.encodeJpeg(image, 70) });
  return { image, markers: findMarkers(image), uri };
}
