import type { PDFRef } from 'pdf-lib';

// Every length is in points (1/72 inch), measured from the top left corner.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** "#rrggbb". */
export type PdfColor = string;

export type FontFace = 'regular' | 'bold' | 'italic' | 'boldItalic' | 'mono';

export interface TextStyle {
  size: number;
  /** Defaults to "regular". Any other face must have been loaded. */
  face?: FontFace;
  color?: PdfColor;
}

export interface TextOptions extends TextStyle, Point {
  /** Which part of the text lies at `x`. */
  align?: 'left' | 'center' | 'right';
  /** What lies at `y`: the baseline (default), or the middle or top of a capital letter. */
  verticalAlign?: 'baseline' | 'middle' | 'top';
  /** Longer text is truncated with an ellipsis. */
  maxWidth?: number;
}

export interface ShapeStyle {
  fill?: PdfColor;
  stroke?: PdfColor;
  /** Defaults to 1. */
  lineWidth?: number;
  /** Alternating lengths of dashes and gaps. */
  dash?: number[];
}

/** Scales, then rotates clockwise, then moves the origin to (`x`, `y`). */
export interface Transform extends Partial<Point> {
  scale?: number;
  rotationDegrees?: number;
}

/** An object of the document that a content stream refers to by `name`. */
export interface PdfResource {
  name: string;
  ref: PDFRef;
}

/** The size is in pixels. */
export interface PdfPicture extends PdfResource, Size {
  kind: 'picture';
}

/** A drawing that is stored once, however often it is drawn. */
export interface PdfForm extends PdfResource {
  kind: 'form';
}
