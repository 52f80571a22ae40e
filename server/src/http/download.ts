/** The response of a plain route that sends a file which is private to the caller. */
export function createDownloadResponse(content: Buffer | AsyncIterable<Buffer>, contentType: string): Response {
  return new Response(content, { headers: { 'content-type': contentType, 'cache-control': 'private, no-store' } });
}
