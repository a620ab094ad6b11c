/**
 * The ids that Play Latest reads, from `[{ playFirst, newestAt, postIds }]`: one entry a site, with
 * its waiting posts newest first.
 */
export function playOrder(sites) {
  const first = takeTurns(sites.filter((site) => site.playFirst));
  const others = takeTurns(sites.filter((site) => !site.playFirst));
  // Two sites can list one story.
  return [...new Set([...first, ...others])];
}

function takeTurns(sites) {
  const busiestFirst = [...sites].sort(
    (a, b) => b.postIds.length - a.postIds.length || b.newestAt - a.newestAt,
  );
  const rounds = [];
  for (const { postIds } of busiestFirst) {
    postIds.forEach((id, round) => (rounds[round] ??= []).push(id));
  }
  return rounds.flat();
}
