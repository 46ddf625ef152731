import { parseArgs } from 'node:util';

import { serverConfigSchema } from '../../server/src/config';

export interface EvaluationArguments {
  filePath: string;
  serverUrl: string;
}

const { HOST, PORT } = serverConfigSchema.parse({});

/** Returns `undefined` unless `args` is one file path and, optionally, `--url`. */
export const parseArguments = (args: string[]): EvaluationArguments | undefined => {
  try {
    const { positionals, values } = parseArgs({
      args,
      allowPositionals: true,
      options: { url: { type: 'string', default: `http://${HOST}:${PORT}` } },
    });
    const [filePath] = positionals;
    return filePath && positionals.length === 1 ? { filePath, serverUrl: values.url } : undefined;
  } catch {
    return undefined;
  }
};
