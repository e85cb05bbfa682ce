// Preloaded into a server process by startServerProcess, which asks over the IPC channel.

export interface ResourceUsage {
  cpuMs: number;
  peakRssMb: number;
}

process.on('message', () => {
  const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage();
  const usage: ResourceUsage = {
    cpuMs: (userCPUTime + systemCPUTime) / 1000,
    peakRssMb: maxRSS / 1024,
  };
  process.send?.(usage);
});
process.on('disconnect', () => process.exit());
