// Local storage is too small for a file.
const openShelf = (): Promise<Cache> => caches.open('dayleaf/shares');

export async function keepFile(shareId: string, base64: string): Promise<void> {
  await (await openShelf()).put(`/${shareId}`, new Response(base64));
}

export async function keptFile(shareId: string): Promise<string | undefined> {
  return (await (await openShelf()).match(`/${shareId}`))?.text();
}

export async function dropKeptFile(shareId: string): Promise<void> {
  await (await openShelf()).delete(`/${shareId}`);
}
