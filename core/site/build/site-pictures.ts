import type { Job } from '../../jobs/job';
import {
  isPicture,
  THUMBNAIL_SIZE,
  type EncodePicture,
  type StoredMedia,
} from '../../media/pictures';
import { createImageReader } from '../../paper/image-reader';
import type { ExportableTree } from '../../privacy/exportable-tree';
import { getThumbnailFileName } from '../site-format';
import type { SitePicture } from '../site-records';
import { deriveSiteId } from './site-ids';
import type { SiteSink } from './site-sink';

const PICTURE_SIZE = 1600;

/** Re-encodes pictures, which removes their metadata, and writes them under names that reveal nothing. */
export class SitePictures {
  readonly picturesById = new Map<string, SitePicture>();
  /** The pictures whose file is unavailable or cannot be decoded. */
  unreadableCount = 0;
  private readonly picturesByMediaId = new Map<string, SitePicture | undefined>();

  constructor(
    private readonly tree: ExportableTree,
    private readonly encodePicture: EncodePicture,
    private readonly sink: SiteSink,
    /** The files that a hidden or masked person also links to, such as group photos. */
    private readonly privateFileKeys: ReadonlySet<string>,
  ) {}

  /** Returns undefined unless `writePictures` has published the media record. */
  getPicture(mediaId: string | undefined): SitePicture | undefined {
    return mediaId === undefined ? undefined : this.picturesByMediaId.get(mediaId);
  }

  /** Writes the pictures among `mediaIds`, except the private ones. */
  async writePictures(mediaIds: string[], job: Job): Promise<void> {
    const newIds = mediaIds.filter((id) => !this.picturesByMediaId.has(id));
    const mediaRecords = [...(await this.tree.getRecords('media', newIds)).values()];
    for (const [index, media] of mediaRecords.entries()) {
      if (!isPicture(media)) continue;
      if (media.mediaKind !== 'crest' && this.privateFileKeys.has(media.fileKey)) continue;
      this.picturesByMediaId.set(media.id, await this.addPicture(media));
      await job.reportProgress((index + 1) / mediaRecords.length);
    }
  }

  private async addPicture({ fileKey, caption }: StoredMedia): Promise<SitePicture | undefined> {
    const id = deriveSiteId(fileKey);
    if (!this.picturesById.has(id)) {
      const storedName = [`${id}.jpg`, `${id}.png`].find((name) =>
        this.sink.storedFileNames.has(name),
      );
      const fileName = storedName ?? (await this.writeFiles(id, fileKey));
      if (fileName) this.picturesById.set(id, { kind: 'picture', id, fileName, caption });
      else this.unreadableCount++;
    }
    return this.picturesById.get(id);
  }

  private async writeFiles(id: string, fileKey: string): Promise<string | undefined> {
    const readImage = createImageReader((key) => this.tree.readMediaFile(key), this.encodePicture);
    const picture = await readImage(fileKey, PICTURE_SIZE);
    if (!picture) return undefined;
    const fileName = `${id}.${picture.mimeType === 'image/png' ? 'png' : 'jpg'}`;
    const thumbnail = await this.encodePicture(picture.bytes, THUMBNAIL_SIZE);
    // The thumbnail goes first, so that a stored picture always has one.
    await this.sink.writePicture(getThumbnailFileName(fileName), thumbnail.bytes);
    await this.sink.writePicture(fileName, picture.bytes);
    return fileName;
  }
}
