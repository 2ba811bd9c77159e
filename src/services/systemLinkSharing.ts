import { Platform, Share } from 'react-native';
import type { LinkSharing } from './types';

export const systemLinkSharing: LinkSharing = {
  async shareLink(url) {
    // Android ignores `url`, and iOS shows a link preview only for `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
