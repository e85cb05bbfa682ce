export async function loadLottieView() {
  return (await import('lottie-react-native')).default;
}
