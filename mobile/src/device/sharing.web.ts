import { followLink } from './other-apps';
import type { Sharing } from './sharing';

const DOWNLOAD_GRACE_MS = 60_000;

const copy: Sharing['copy'] = async (text) => {
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return 'unavailable';
  }
};

const download: Sharing['shareFile'] = ({ name, bytes }, type) => {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  followLink({ href, download: name });
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return Promise.resolve('offered');
};

export const sharing: Sharing = {
  copy,
  async shareText(text) {
    try {
      await navigator.share({ text });
      return 'offered';
    } catch (error) {
      return (error as Error).name === 'AbortError' ? 'offered' : copy(text);
    }
  },
  shareFile: download,
  openFile: download,
};
