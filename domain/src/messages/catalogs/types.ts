import type { en } from './en';

export type MessageKey = keyof typeof en;

type ParameterNames<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterNames<Rest>
  : never;

export type MessageParameters<Key extends MessageKey> = Record<
  ParameterNames<(typeof en)[Key]>,
  string
>;

/** Any string that contains each `{parameter}` of `Text`, in any order. */
type Translation<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? `${string}{${Name}}${string}` & Translation<Rest>
  : string;

export type MessageCatalog = { [Key in MessageKey]: Translation<(typeof en)[Key]> };
