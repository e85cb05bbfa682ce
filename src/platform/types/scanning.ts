export interface ScanningPlatform {
  /** Tells the user that a sheet was captured, without their looking at the screen. */
  signalCapture(): void;
}
