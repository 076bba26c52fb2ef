export type Terminal = Readonly<{
  input: NodeJS.ReadableStream;
  print(text: string): void;
  warn(text: string): void;
}>;
