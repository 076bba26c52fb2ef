import { runCli } from "./cli";

// The reader has seen enough, as with `| head`.
process.stdout.on("error", (error: NodeJS.ErrnoException) => process.exit(error.code === "EPIPE" ? 0 : 1));

void runCli(process.argv.slice(2), {
  get input() {
    return process.stdin;
  },
  print: (text) => process.stdout.write(`${text}\n`),
  warn: (text) => process.stderr.write(`${text}\n`),
}).then((status) => (process.exitCode = status));
