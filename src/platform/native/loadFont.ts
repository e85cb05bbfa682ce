import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FontLoader } from '../types/files';
import { readFileBytes } from './fileSystem';

/** Reads the same font files that the native projects bundle for the screens. */
export const loadFont: FontLoader = fileName =>
  readFileBytes(
    Platform.OS === 'ios'
      ? `${BlobUtil.fs.dirs.MainBundleDir}/${fileName}`
      : BlobUtil.fs.asset(`fonts/${fileName}`),
  );
