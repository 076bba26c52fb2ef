import { readConfig } from "./config";
import { startHost } from "./host";

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const host = await startHost(config, (line) => console.log(`host: ${line}`));
  console.log(`host: listening on ${host.url}`);
  if (!config.mail)
    console.log("host: no SMTP server is set, so reports are only stored; see them with `npm run -s reports -- list`");
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void host.close());
}

main().catch((error: Error) => {
  console.error(`host: ${error.message}`);
  process.exit(2);
});
