import type { ComponentType, Ref } from 'react';
import type { GreyImage } from '../../domain/image/greyImage';
import type { Picture } from '../../domain/image/picture';
import type { Point } from '../../domain/sheet/layout';
import type { CameraFailure } from './base';
import type { PickedFile } from './files';

export interface PdfPages {
  pageCount: number;
  /** Renders the page so that its longer side has `dimension` pixels. */
  renderPage(pageIndex: number, dimension: number): Promise<GreyImage>;
  close(): Promise<void>;
}

/** Every method that takes a file or its bytes rejects when they cannot be decoded. */
export interface ImageCodec {
  /** The result may be rotated by a multiple of 90 degrees: EXIF orientation is not guaranteed. */
  decodeGreyImage(source: Uint8Array | PickedFile, maxDimension: number): Promise<GreyImage>;
  /** `quality` is 1 to 100. */
  encodeJpeg(image: GreyImage, quality: number): Promise<Uint8Array>;
  /**
   * Re-encodes a picture upright, on white, without metadata, and scaled down to `maxDimension`
   * (MAX_PICTURE_DIMENSION by default).
   */
  normalizePicture(bytes: Uint8Array, maxDimension?: number): Promise<Picture>;
  openPdfPages(file: PickedFile): Promise<PdfPages>;
}

export interface SheetCameraHandle {
  /** The result may be rotated by a multiple of 90 degrees. */
  captureStill(maxDimension: number): Promise<GreyImage>;
}

export interface SheetCameraProps {
  ref: Ref<SheetCameraHandle>;
  /** Stops the marker search. The camera stays open, so that it resumes at once. */
  isPaused: boolean;
  isTorchOn: boolean;
  /** Called several times a second with the four markers of a preview frame, or null. */
  onMarkers(markers: Point[] | null): void;
  onReady(capabilities: { hasTorch: boolean }): void;
  onFailure(failure: CameraFailure): void;
}

export interface ScanningPlatform {
  /** Fills its parent with the rear camera's picture. Asks for permission when it mounts. */
  SheetCamera: ComponentType<SheetCameraProps>;
  images: ImageCodec;
  /** Tells the user that a sheet was captured, without their looking at the screen. */
  signalCapture(): void;
}
