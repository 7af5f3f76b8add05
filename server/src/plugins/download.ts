import type { FastifyReply } from 'fastify';

const CONTENT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `baseName` must be ASCII and contain no text typed by a user. */
export function setDownloadHeaders(
  reply: Pick<FastifyReply, 'headers'>,
  baseName: string,
  extension: keyof typeof CONTENT_TYPES,
): void {
  reply.headers({
    'content-type': CONTENT_TYPES[extension],
    'content-disposition': `attachment; filename="${baseName}.${extension}"`,
  });
}
