import { convertToGrey } from '../../domain/image/convertPixels';
import type { GreyImage, ImageSize } from '../../domain/image/greyImage';

/** Runs `work` on a white canvas, whose memory is released afterwards: Safari caps the total. */
export async function withCanvas<Value>(
  size: ImageSize,
  work: (context: CanvasRenderingContext2D) => Value | Promise<Value>,
): Promise<Value> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: size.width,
    height: size.height,
  });
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`No 2D context for a ${size.width}x${size.height} canvas`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'medium';
    return await work(context);
  } finally {
    canvas.width = 0;
  }
}

export function readGreyImage(context: CanvasRenderingContext2D): GreyImage {
  const imageData = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return convertToGrey(imageData.data, imageData, 0);
}

export function drawGreyImage(source: CanvasImageSource, size: ImageSize): Promise<GreyImage> {
  return withCanvas(size, context => {
    context.drawImage(source, 0, 0, size.width, size.height);
    return readGreyImage(context);
  });
}

/** `quality` is 1 to 100. */
export async function encodeCanvas(
  { canvas }: CanvasRenderingContext2D,
  mimeType: string,
  quality: number,
): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, mimeType, quality / 100),
  );
  if (!blob) throw new Error(`Encoding a ${canvas.width}x${canvas.height} ${mimeType} failed`);
  return new Uint8Array(await blob.arrayBuffer());
}
