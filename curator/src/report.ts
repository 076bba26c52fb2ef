import { groupBy, sumBy, unique } from "@skyway/core/collections";
import type { Built } from "./build";
import { osmLink, TOPICS } from "./findings";

function tally<Item>(items: readonly Item[], kindOf: (item: Item) => string): string {
  return [...groupBy(items, kindOf)].map(([kind, alike]) => `${alike.length} ${kind}`).join(", ");
}

/** What was built, and what in OpenStreetMap deserves a look. */
export function formatReport({ dataset, findings }: Built): string {
  const { meta, buildings, places, nodes, edges } = dataset;
  const kilometers = sumBy(edges, (edge) => edge.lengthM) / 1000;
  const summary = [
    `${meta.name}, data version ${meta.version}`,
    `${buildings.length} buildings, ${kilometers.toFixed(1)} km of walkway, ${nodes.length} nodes`,
    `${edges.length} edges: ${tally(edges, (edge) => edge.kind)}`,
    `${places.length} places: ${tally(places, (place) => place.category)}`,
  ];
  if (meta.holidays.length === 0)
    summary.push("No public holidays are known, so PH rules never apply: name a country in a curated file");
  const sections = Object.entries(TOPICS).flatMap(([topic, title]) => {
    const lines = unique(
      findings
        .filter((finding) => finding.topic === topic)
        .map(({ osmId, detail }) => `  ${detail}  ${osmLink(osmId)}`),
    );
    return lines.length > 0 ? ["", `${title} (${lines.length})`, ...lines] : [];
  });
  return [...summary, ...sections].join("\n");
}
