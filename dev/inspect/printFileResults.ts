import { readFile } from 'node:fs/promises';

/** Prints one JSON line for each of `filePaths`, in order. */
export async function printFileResults(
  filePaths: string[],
  inspectFile: (bytes: Buffer, filePath: string) => object | Promise<object>,
): Promise<void> {
  for (const filePath of filePaths) {
    const result = await inspectFile(await readFile(filePath), filePath);
    console.log(JSON.stringify({ file: filePath, ...result }));
  }
}
