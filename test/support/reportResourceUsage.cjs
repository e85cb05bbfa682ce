// Preloaded into a server process by startServerProcess, which asks over the IPC channel.
process.on('message', () => process.send(process.resourceUsage()));
process.on('disconnect', () => process.exit());
