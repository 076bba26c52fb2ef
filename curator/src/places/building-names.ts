import { groupBy, minBy } from "@skyway/core/collections";
import type { Finding } from "../findings";
import { middleOf, type Outline } from "../osm/outlines";
import type { Streets } from "../osm/streets";
import { tidyText } from "../text";
import { addressOf, categoryOf, isRamp } from "./kinds";
import type { Tenant } from "./tenants";

/** "Hotel Ivy, a Luxury Collection Hotel" is "Hotel Ivy" on the signs, and in a sentence its commas would mislead. */
function signName(name: string | undefined): string | undefined {
  return tidyText(name)?.split(", ")[0];
}

/** A hotel, a landmark or the only business there: what people would call the building by. */
function mainTenant(tenants: readonly Tenant[]): Tenant | undefined {
  const named = tenants.filter(({ tags }) => tags.name && tags.tourism !== "artwork" && tags.tourism !== "information");
  const rank = ({ tags }: Tenant): number =>
    tags.tourism === "hotel" ? 0 : categoryOf(tags) === "landmark" ? 1 : Infinity;
  return minBy(named, rank) ?? (named.length === 1 ? named[0] : undefined);
}

/** Each building's name, else its address, its main tenant or its street. */
export function nameBuildings(
  buildings: readonly Outline[],
  tenants: readonly Tenant[],
  streets: Streets,
  findings: Finding[],
): Map<Outline, string> {
  const tenantsOf = groupBy(tenants, (tenant) => tenant.building);
  const names = new Map<Outline, string>();
  const byStreet: Outline[] = [];
  for (const building of buildings) {
    const { tags } = building;
    const tenant = isRamp(tags) ? undefined : mainTenant(tenantsOf.get(building) ?? []);
    const name = signName(tags.name) ?? addressOf(tags) ?? (tenant && `${tenant.name} building`);
    const street = streets.nearest(middleOf(building));
    const noun = isRamp(tags) ? "Parking ramp" : "Building";
    names.set(building, name ?? (street ? `${noun} on ${street}` : `Unnamed ${noun.toLowerCase()}`));
    if (!name) byStreet.push(building);
  }

  const tellApart = (qualify: (building: Outline, index: number) => string): void => {
    for (const [name, alike] of groupBy(byStreet, (building) => names.get(building)!)) {
      if (alike.length > 1) alike.forEach((building, index) => names.set(building, name + qualify(building, index)));
    }
  };
  tellApart((building) => {
    const corner = streets.nearest(middleOf(building), streets.nearest(middleOf(building)));
    return corner ? ` at ${corner}` : "";
  });
  tellApart((_, index) => ` (${index + 1})`);

  for (const [{ id, tags }, name] of names)
    if (!tags.name) findings.push({ topic: "unnamed", osmId: id, detail: `Shown as "${name}"` });
  return names;
}
