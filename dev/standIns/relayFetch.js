/** A fetch that goes through the dev server. */
export async function relayFetch(url, { headers, signal }) {
  const query = new URLSearchParams({ url, headers: JSON.stringify(headers) });
  const relayed = await fetch(`/relay?${query}`, { headers: { 'x-earleaf-relay': '1' }, signal });
  const envelope = relayed.headers.get('x-earleaf-relay');
  if (!envelope) throw new TypeError(`${url} could not be reached.`);

  const answer = JSON.parse(decodeURIComponent(envelope));
  const ok = answer.status >= 200 && answer.status < 300;
  return { ...answer, ok, headers: new Headers(answer.headers), body: relayed.body };
}
