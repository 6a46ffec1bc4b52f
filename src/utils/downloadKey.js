/** Identifies the content of a record's file: its `fileUrl`, prefixed with its `fileVersion` if it has one. */
export const getDownloadKey = ({ fileUrl, fileVersion }) =>
  fileUrl && fileVersion ? `${fileVersion}@${fileUrl}` : fileUrl;

export const getFileUrl = (downloadKey) => downloadKey.replace(/^\d+@/, '');
