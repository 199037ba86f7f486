import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import type { DiagnosticsPlatform } from './types';

/** The config plugins exclude the documents directory from the system backups of both platforms. */
const getLogFile = (): File => new File(Paths.document, 'diagnostics.jsonl');

export const deviceDiagnosticsPlatform: DiagnosticsPlatform = {
  readLog: () => (getLogFile().exists ? getLogFile().textSync() : ''),
  writeLog: (text) => getLogFile().write(text),
  deleteLog() {
    if (getLogFile().exists) getLogFile().delete();
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
