/** The modules that hold worklets for the camera's frame processor. */
const FRAME_PROCESSOR_PATHS = [
  'node_modules/react-native-vision-camera/',
  'node_modules/react-native-worklets-core/',
  'node_modules/vision-camera-resize-plugin/',
  'src/domain/image/',
  'src/domain/sheet/',
  'src/platform/native/SheetCamera.tsx',
];

function isFrameProcessorModule(filePath = '') {
  return FRAME_PROCESSOR_PATHS.some(path => filePath.replaceAll('\\', '/').includes(path));
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // nativewind's preset includes Reanimated's plugin, which claims every 'worklet' directive and
  // emits functions that worklets-core refuses to run. A module gets one plugin or the other.
  overrides: [
    { include: isFrameProcessorModule, plugins: ['react-native-worklets-core/plugin'] },
    { exclude: isFrameProcessorModule, presets: ['nativewind/babel'] },
  ],
  // Metro implements import() itself; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
