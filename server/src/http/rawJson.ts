import type { Context, TypedResponse } from 'hono';

/** A value that is already JSON text. `stringifyJson` copies the text without parsing it. */
export class RawJson<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

/** `Value`, in which any property of a nested object may be raw. Array elements may not. */
export type PartlyRaw<Value> =
  | RawJson<Value>
  | (Value extends unknown[] ? Value : { [Key in keyof Value]: PartlyRaw<Value[Key]> });

export function stringifyJson(value: unknown): string {
  if (value instanceof RawJson) return value.text;
  if (value?.constructor !== Object) return JSON.stringify(value);
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([key, member]) => `${JSON.stringify(key)}:${stringifyJson(member)}`);
  return `{${members.join(',')}}`;
}

/** `c.json` for a body with raw parts. */
export function respondWithJson<Body>(
  c: Context,
  body: PartlyRaw<Body>,
): TypedResponse<Body, 200, 'json'> {
  const response: Response = c.body(stringifyJson(body), 200, {
    'Content-Type': 'application/json',
  });
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
