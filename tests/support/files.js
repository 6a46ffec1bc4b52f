export const PDF_BYTES = Buffer.from('%PDF-1.7\n1 0 obj\n');
export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]);
export const PNG_BYTES = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
export const OVERSIZED_PDF_BYTES = Buffer.concat([PDF_BYTES, Buffer.alloc(16 * 1024 * 1024)]);
