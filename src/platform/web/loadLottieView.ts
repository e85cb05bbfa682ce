import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';

export async function loadLottieView() {
  const [{ setWasmUrl }, { default: LottieView }] = await Promise.all([
    import('@lottiefiles/dotlottie-react'),
    import('lottie-react-native'),
  ]);
  // The player would otherwise fetch its WebAssembly module from a public CDN.
  setWasmUrl(wasmUrl);
  return LottieView;
}
