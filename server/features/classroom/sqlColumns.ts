import * as z from 'zod';

/** Reads a timestamptz column as milliseconds since the Unix epoch. */
export const timestampColumn = z.date().transform(date => date.getTime());
