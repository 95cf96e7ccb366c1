import type Share from 'react-native-share';
import type { FileSharer } from '../types/capabilities/files';

export function createNativeFileSharer(share: Pick<typeof Share, 'open'>): FileSharer {
  return {
    async shareFiles(paths) {
      // With an empty list, Share.open never settles on iOS.
      if (paths.length === 0) throw new Error('paths must not be empty');
      await share.open({ urls: paths.map(path => `file://${path}`), failOnCancel: false });
    },
  };
}
