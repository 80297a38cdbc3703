/** Prints the result of `inspectFile` for the file argument as JSON, or its error with exit code 1. */
export function runFileCommand(
  scriptName: string,
  inspectFile: (filePath: string) => Promise<unknown>,
): void {
  const filePath = process.argv[2];
  if (!filePath) {
    console.error(`Usage: npm run -s ${scriptName} -- FILE`);
    process.exitCode = 2;
    return;
  }
  inspectFile(filePath).then(
    (result) => console.log(JSON.stringify(result)),
    (error: unknown) => {
      console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    },
  );
}
