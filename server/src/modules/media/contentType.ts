import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';

const PDF_SIGNATURE = '%PDF-';

/** Determines the MIME type from the bytes; the type that the client declares is not trusted. */
export async function detectMime(content: Buffer): Promise<string> {
  if (content.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE)
    return 'application/pdf';
  const format = await readImageFormat(content);
  if (format === 'jpeg' || format === 'png') return `image/${format}`;
  throw new ApiError('unsupported_media', 'file must contain a JPEG, PNG or PDF');
}

async function readImageFormat(content: Buffer): Promise<string | null> {
  try {
    return (await sharp(content).metadata()).format;
  } catch {
    return null;
  }
}
