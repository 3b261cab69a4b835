import type { Readable } from 'node:stream';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { media } from '../../db/schema/index.ts';
import { MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES } from '../../domain/limits.ts';
import { buildMediaUrl, getMediaId } from '../../domain/media.ts';
import { ApiError } from '../../http/errors.ts';
import type { RequestScope } from '../../http/router.ts';
import { canReadDocumentFile } from '../documents/fileAccess.ts';
import { findReadableJob } from '../jobs/readAccess.ts';
import type { Mutation } from '../sync/mutation.ts';
import { loadChangedRecords } from '../sync/recordLoaders.ts';
import type { ReadScope } from '../sync/selection.ts';
import { detectMime } from './contentType.ts';
import { buildMediaKey } from './disk.ts';
import type { MediaUpload, StoredMedia } from './schemas.ts';

type MediaRow = typeof media.$inferSelect;
type MediaOwnerType = NonNullable<MediaRow['ownerType']>;

const MAX_BYTES_BY_PURPOSE = { photo: MAX_PHOTO_BYTES, document: MAX_DOCUMENT_BYTES };

/** Stores an upload once per id. The file is written first, so a row always has its file. */
export async function storeMedia(
  scope: ReadScope & Pick<RequestScope, 'mediaDisk' | 'clock'>,
  { id, purpose, file }: MediaUpload,
): Promise<StoredMedia> {
  const { db, mediaDisk, clock } = scope;
  const { companyId, userId } = scope.caller;
  const maxBytes = MAX_BYTES_BY_PURPOSE[purpose];
  if (file.size > maxBytes) {
    throw new ApiError(
      'payload_too_large',
      `A ${purpose} must be at most ${maxBytes} bytes, received ${file.size}`,
    );
  }
  const existing = await db.query.media.findFirst({ where: matchRecord(media, companyId, id) });
  if (existing?.uploaderId === userId) return { url: buildMediaUrl(id) };
  if (existing) throw new ApiError('duplicate_record', `Media id ${id} is already in use`);

  const content = Buffer.from(await file.arrayBuffer());
  const mime = await detectMime(content);
  if (purpose === 'photo' && !mime.startsWith('image/')) {
    throw new ApiError('unsupported_media', `A photo must be a JPEG or PNG, received ${mime}`);
  }
  await mediaDisk.put(buildMediaKey(companyId, id), content, { contentType: mime });
  await db
    .insert(media)
    .values({
      companyId,
      id,
      uploaderId: userId,
      mime,
      sizeBytes: file.size,
      createdAt: clock.now().toISOString(),
    })
    .onConflictDoNothing();
  return { url: buildMediaUrl(id) };
}

/** Links the caller's own uploads to the record that references them. The first owner stands. */
export async function attachMedia(
  { db, caller }: Mutation,
  mediaUrls: string[],
  ownerType: MediaOwnerType,
  ownerId: string,
): Promise<void> {
  if (mediaUrls.length === 0) return;
  const mediaIds = mediaUrls.map(getMediaId);
  const isOwnUpload = and(
    eq(media.companyId, caller.companyId),
    eq(media.uploaderId, caller.userId),
    inArray(media.id, mediaIds),
  );
  const uploads = await db.select({ id: media.id }).from(media).where(isOwnUpload);
  const missingId = mediaIds.find((id) => !uploads.some((upload) => upload.id === id));
  if (missingId)
    throw new ApiError('media_missing', `The caller has not uploaded media ${missingId}`);
  await db
    .update(media)
    .set({ ownerType, ownerId })
    .where(and(isOwnUpload, isNull(media.ownerId)));
}

/** Loads a file's metadata without checking who may read it. */
export async function loadMediaRow({ db, caller }: ReadScope, mediaId: string): Promise<MediaRow> {
  const row = await db.query.media.findFirst({
    where: matchRecord(media, caller.companyId, mediaId),
  });
  if (!row) throw new ApiError('not_found', `No media has id ${mediaId}`);
  return row;
}

/** A file is readable by whoever may see its record; until it has one, by its uploader alone. */
async function canReadMedia(scope: ReadScope, row: MediaRow): Promise<boolean> {
  const { ownerType: entityType, ownerId: entityId } = row;
  if (!entityType || !entityId) return row.uploaderId === scope.caller.userId;
  if (entityType === 'documents') return canReadDocumentFile(scope, buildMediaUrl(row.id));
  if (entityType === 'jobs') return (await findReadableJob(scope, entityId)) !== undefined;
  const { removed } = await loadChangedRecords(scope, [{ entityType, entityId }]);
  return removed.length === 0;
}

export async function openMedia(
  scope: RequestScope,
  mediaId: string,
): Promise<{ mime: string; stream: Readable }> {
  const { caller, mediaDisk } = scope;
  const row = await loadMediaRow(scope, mediaId);
  if (!(await canReadMedia(scope, row))) {
    throw new ApiError('not_found', `No media has id ${mediaId}`);
  }
  return {
    mime: row.mime,
    stream: await mediaDisk.getStream(buildMediaKey(caller.companyId, mediaId)),
  };
}
