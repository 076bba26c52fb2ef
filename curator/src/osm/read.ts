import { XMLParser, XMLValidator } from "fast-xml-parser";
import { OSMTransform } from "osm-pbf-parser-node";
import { z } from "zod";
import { InputError, messageOf, parseWith } from "../errors";
import { decodeText, MEGABYTE, parseJson, readBytes } from "../files";
import { elementSchema, indexElements, type OsmData } from "./model";

const MOST_TEXT_BYTES = 100 * MEGABYTE;
const MOST_PBF_BYTES = 10 * MEGABYTE;
const ELEMENT_TYPES = ["node", "way", "relation"];
const OVERPASS_EXTRAS = ["area", "count"];

const documentSchema = z.object(
  {
    remark: z.string().optional(),
    elements: z.array(z.looseObject({ type: z.string().optional() }), { error: "a list of map elements is needed" }),
  },
  { error: "this is not OpenStreetMap data" },
);

type XmlElement = {
  action?: string;
  visible?: string;
  tag?: { k: string; v: string }[];
  nd?: { ref: string }[];
  member?: unknown[];
};

function parseXml(text: string, source: string): unknown {
  const validity = XMLValidator.validate(text);
  if (validity !== true) {
    throw new InputError(
      `${source} is not valid XML, or is cut short: line ${validity.err.line}: ${messageOf(validity.err.msg)}`,
    );
  }
  const { osm } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    htmlEntities: true,
    isArray: (name, _path, _isLeaf, isAttribute) =>
      !isAttribute && [...ELEMENT_TYPES, "tag", "nd", "member"].includes(name),
  }).parse(text);
  if (osm === undefined) throw new InputError(`${source} is XML, but not OpenStreetMap data`);
  const elements = ELEMENT_TYPES.flatMap((type) =>
    ((osm[type] ?? []) as XmlElement[])
      // An editor's save keeps what was deleted in it.
      .filter(({ action, visible }) => action !== "delete" && visible !== "false")
      .map(({ tag = [], nd = [], member = [], ...attributes }) => ({
        ...attributes,
        type,
        tags: Object.fromEntries(tag.map(({ k, v }) => [k, v])),
        nodes: nd.map(({ ref }) => ref),
        members: member,
      })),
  );
  return { remark: osm.remark, elements };
}

async function parsePbf(bytes: Buffer, source: string): Promise<unknown> {
  if (bytes.length === 0) throw new InputError(`${source} is empty`);
  try {
    const blocks: { type?: string; refs?: number[] }[][] = await new OSMTransform().end(bytes).toArray();
    // The header is the one entry with no type.
    const elements = blocks.flat().filter(({ type }) => type);
    return { elements: elements.map((element) => ({ ...element, nodes: element.refs })) };
  } catch {
    throw new InputError(`${source} is not a whole .osm.pbf file: it is cut short or damaged`);
  }
}

function parseText(text: string, source: string): unknown {
  if (/<(!doctype\s+)?html/i.test(text.slice(0, 500))) throw new InputError(`${source} is an HTML page, not map data`);
  return text.startsWith("<") ? parseXml(text, source) : parseJson(text, source);
}

function toOsmData(document: unknown, source: string): OsmData {
  const { remark, elements } = parseWith(documentSchema, document, source);
  if (remark) throw new InputError(`${source} is incomplete, as Overpass says in it: ${messageOf(remark)}`);
  const mapElements = elements.filter(({ type = "" }) => !OVERPASS_EXTRAS.includes(type));
  if (mapElements.length === 0) throw new InputError(`${source} holds no map elements`);
  return indexElements(
    mapElements.map((element) => parseWith(elementSchema, element, `${source}: ${element.type} ${element.id}`)),
  );
}

/** Reads Overpass JSON or .osm XML. */
export function parseOsm(bytes: Uint8Array, source: string): OsmData {
  return toOsmData(parseText(decodeText(bytes, source).trim(), source), source);
}

export async function readOsmFile(file: string): Promise<OsmData> {
  if (/\.pbf$/i.test(file)) return toOsmData(await parsePbf(await readBytes(file, MOST_PBF_BYTES), file), file);
  return parseOsm(await readBytes(file, MOST_TEXT_BYTES), file);
}
