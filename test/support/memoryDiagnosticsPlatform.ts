export function createMemoryDiagnosticsPlatform(initialLog = '') {
  const platform = {
    log: initialLog,
    readLog: () => platform.log,
    writeLog: (text) => void (platform.log = text),
    deleteLog: () => void (platform.log = ''),
  };
  return platform;
}
