import { AppError } from './errors.js';

const MEDIA_SCHEME = 'media://';

const MAX_INSURANCE_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

/** The number of leading bytes that `detectMimeType` needs: a PDF header may start anywhere in them. */
export const FILE_HEADER_BYTES = 1024;

export const toFileUrl = (path) => `${MEDIA_SCHEME}${path}`;

export const toMediaPath = (fileUrl) => fileUrl.slice(MEDIA_SCHEME.length);

/** `area` is `photos`, `insurance`, `receipts` or `shared`. */
export const getMediaPrefix = (tenantId, area) => `tenants/${tenantId}/${area}/`;

/** Accepts the same URLs as `isOwnPhotoUrl` in firestore.rules. */
export function isTenantPhotoUrl(fileUrl, tenantId) {
  const prefix = toFileUrl(getMediaPrefix(tenantId, 'photos'));
  return fileUrl.startsWith(prefix) && /^[A-Za-z0-9-]{1,64}\.jpg$/.test(fileUrl.slice(prefix.length));
}

export const getInsurancePath = (tenantId, uploadId) => `${getMediaPrefix(tenantId, 'insurance')}${uploadId}`;

/** Identifies a PDF, JPEG or PNG by its signature. Returns null for any other content. */
export function detectMimeType(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, FILE_HEADER_BYTES));
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  return /%PDF-\d\.\d/.test(header) ? 'application/pdf' : null;
}

export function validateInsuranceFileSize(byteCount) {
  if (byteCount > MAX_INSURANCE_FILE_BYTES) {
    throw new AppError('file-too-large', `byteCount ${byteCount} exceeds ${MAX_INSURANCE_FILE_BYTES}`);
  }
}

/** Returns the MIME type of an acceptable policy file, or throws the reason for its refusal. */
export function validateInsuranceFile({ header, byteCount }) {
  validateInsuranceFileSize(byteCount);
  const mimeType = detectMimeType(header);
  if (!mimeType) throw new AppError('file-type-unsupported', 'File content is not PDF, JPEG or PNG');
  return mimeType;
}
