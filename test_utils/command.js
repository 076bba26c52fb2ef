import { Readable } from "node:stream";
import { runCli } from "@skyway/curator/cli";

/** Runs the `skyway` command in this process. */
export async function skyway(args, input = "") {
  const [out, err] = [[], []];
  const terminal = { input: Readable.from([input]), print: (text) => out.push(text), warn: (text) => err.push(text) };
  return { status: await runCli(args, terminal), out: out.join("\n"), err: err.join("\n") };
}

/** What bad input has to give: status 2, and one line that names the cause. */
export function refusal(cause) {
  return { status: 2, out: "", err: expect.stringMatching(new RegExp(`^[^\\n]*${cause}[^\\n]*$`)) };
}
