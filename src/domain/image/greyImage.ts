export interface ImageSize {
  width: number;
  height: number;
}

/** One byte a pixel in row-major order; 0 is black. */
export interface GreyImage extends ImageSize {
  pixels: Uint8Array;
}
