import { isWholeJpeg } from '@/domain/photo';
import type { RemotePhoto } from '@/stores/sync/backlog';

import { hasStatus } from '../api-client';
import { UnreadablePhotoError } from '../photo-printer';
import { countProgress, type Link, type Progress } from './link';

/** A photo that is missing or broken fails alone. A dead network or a full disk stops them all. */
async function fetchPhoto({ core, stores, api, giveWay, madeHeadway }: Link, photo: RemotePhoto) {
  try {
    const jpeg = await api.downloadPhoto(photo.photoRemoteKey);
    if (!isWholeJpeg(jpeg)) throw new UnreadablePhotoError('The photo was cut short');
    await giveWay();
    await core.darkroom.storeFetched(photo, jpeg);
    madeHeadway();
  } catch (error) {
    if (!hasStatus(error, 404) && !(error instanceof UnreadablePhotoError)) throw error;
    await stores.backlog.markFailed([photo.id], 'fetch');
  }
}

/** Tries once for each photo that this phone lacks: those on screen first, then the newest. */
export async function fetchPhotos(
  link: Link,
  onScreen: () => string[],
  report: (progress: Progress) => void,
) {
  const { backlog } = link.stores;
  const { photosToFetch } = await backlog.counts();
  if (photosToFetch === 0) return;
  const advance = countProgress(photosToFetch, report);

  const tried = new Set<string>();
  const isUntried = ({ photoId }: RemotePhoto) => !tried.has(photoId);
  let oldest: RemotePhoto | undefined;

  async function nextBatch(): Promise<RemotePhoto[] | null> {
    await link.giveWay();
    const visible = (await backlog.photosToFetchAmong(onScreen())).filter(isUntried);
    if (visible.length > 0) return visible.slice(0, link.pace.batchSize());
    const page = await backlog.photosToFetch(oldest, link.pace.batchSize());
    oldest = page.at(-1);
    return oldest ? page.filter(isUntried) : null;
  }

  for (let batch = await nextBatch(); batch; batch = await nextBatch()) {
    for (const { photoId } of batch) tried.add(photoId);
    await link.pace.finish(batch.map((photo) => fetchPhoto(link, photo)));
    advance(batch.length);
  }
}
