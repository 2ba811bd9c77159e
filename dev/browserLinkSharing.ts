import type { LinkSharing } from '../src/services/types';

/** Most desktop browsers have no share sheet, so a dialog offers the link for copying. */
export const browserLinkSharing: LinkSharing = {
  async shareLink(url) {
    window.prompt('Share this link', url);
  },
};
