import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { StartupError } from '../../config.ts';

function readArguments(optionNames: string[], usage: string): Record<string, unknown> {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new StartupError(`${error.message.replaceAll('\n', ' ')}. Usage: ${usage}`);
  }
}

/** Parses the command line as one `--name value` option per key of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(
  schema: Schema,
  usage: string,
): z.output<Schema> {
  const values = readArguments(Object.keys(schema.shape), usage);
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    if (!name) return message;
    return name in values ? `--${name}: ${message}` : `--${name} is required`;
  });
  throw new StartupError(`${messages.join('; ')}. Usage: ${usage}`);
}
