import type { FastifyInstance } from "fastify";
import type { StoreLinks } from "../config";

function storeFor(userAgent: string, { ios, android }: StoreLinks): string | undefined {
  if (/android/i.test(userAgent)) return android;
  // An iPad's browser says that it is a Mac.
  return /iphone|ipad|ipod|macintosh/i.test(userAgent) ? ios : undefined;
}

/** The manifest has one link for both stores, so this sends each phone on to its own. */
export function handleUpdate(server: FastifyInstance, links: StoreLinks): void {
  server.get("/update", (request, reply) => {
    const link = storeFor(request.headers["user-agent"] ?? "", links);
    if (link) return reply.redirect(link);
    const choices = [links.ios && `iPhone: ${links.ios}`, links.android && `Android: ${links.android}`].filter(Boolean);
    const lines = ["Update Skyway in your phone's app store.", ...choices];
    return reply.type("text/plain; charset=utf-8").send(`${lines.join("\n")}\n`);
  });
}
