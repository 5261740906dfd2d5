/**
 * Wraps the in-memory server's `fetch` with the verification routes. As on the real server, a
 * stored hash is `pending` at first, and damage is found only when the object is read again.
 */
export function createVerifyingServer(server) {
  const rereadHashes = new Set();
  const damagedHashes = new Set();

  function getHashStates(request) {
    const token = request.headers.get('Authorization').replace('Bearer ', '');
    return server.state.accountsByToken.get(token).hashStates;
  }

  async function lookUpStates({ method, headers }, hashes) {
    const body = JSON.stringify({ hashes });
    const request = new Request(`${server.baseUrl}/hashes/lookup`, { method, headers, body });
    return (await (await server.fetch(request)).json()).states;
  }

  async function verifyHashes(request) {
    const { hashes } = await request.json();
    const states = await lookUpStates(request, hashes);
    for (const hash of hashes) {
      if (states[hash] !== 'stored' || rereadHashes.has(hash)) continue;
      rereadHashes.add(hash);
      states[hash] = 'pending';
      if (damagedHashes.delete(hash)) getHashStates(request).set(hash, 'corrupt');
    }
    return Response.json({ states });
  }

  async function restoreHashes(request) {
    const { hashes } = await request.json();
    const hashStates = getHashStates(request);
    for (const hash of hashes) {
      if (hashStates.get(hash) === 'trashed') hashStates.delete(hash);
    }
    return Response.json({ states: await lookUpStates(request, hashes) });
  }

  const handlersByPath = {
    '/hashes/verify': verifyHashes,
    '/hashes/restore': restoreHashes,
    '/hashes/holds': async () => new Response(null, { status: 204 }),
  };
  return {
    fetch: (request) => (handlersByPath[new URL(request.url).pathname] ?? server.fetch)(request),
    damageObject: (sha256) => damagedHashes.add(sha256),
  };
}
