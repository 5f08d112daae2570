import type { Entry, Gazetteer } from './gazetteer.js';
import type { Query } from './query.js';

const LENGTH = 200;
/** The highest rank is worth this share of the query's words. */
const RANK_SHARE = 0.1;

/** The entries whose names hold the most of the query, rare words counting for more. */
export function shortlist(city: Gazetteer, query: Query): Entry[] {
  const { entries, index, owners } = city;
  const scores = new Float32Array(entries.length);
  const best = new Float32Array(entries.length);
  for (const { readings, weight } of query.tokens) {
    best.fill(0);
    for (const [word, quality] of readings) {
      const holders = index.holders[word] ?? [];
      const worth = weight * quality * (1 + 1 / (4 + Math.log2(holders.length)));
      for (const text of holders) {
        const owner = owners[text] ?? -1;
        const before = best[owner];
        if (before === undefined || worth <= before) continue;
        scores[owner] = (scores[owner] ?? 0) + worth - before;
        best[owner] = worth;
      }
    }
  }

  const matched: number[] = [];
  entries.forEach(({ rank }, at) => {
    if (!scores[at]) return;
    scores[at] += rank * query.weight * RANK_SHARE;
    matched.push(at);
  });
  const cutoff =
    Float32Array.from(matched, (at) => scores[at] ?? 0)
      .sort()
      .at(-LENGTH) ?? 0;
  return matched
    .filter((at) => (scores[at] ?? 0) >= cutoff)
    .sort((one, other) => (scores[other] ?? 0) - (scores[one] ?? 0))
    .slice(0, LENGTH)
    .flatMap((at) => entries[at] ?? []);
}
