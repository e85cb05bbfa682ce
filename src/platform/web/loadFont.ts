import type { FontLoader } from '../types/files';

export const loadFont: FontLoader = async fileName => {
  const response = await fetch(new URL(`../../assets/fonts/${fileName}`, import.meta.url));
  if (!response.ok) throw new Error(`Font ${fileName} returned HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};
