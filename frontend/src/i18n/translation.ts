/** A string that contains every `{{parameter}}` of `English`. */
type WithParameters<English> = English extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & WithParameters<Rest>
  : string;

/** The shape of a translation: the keys of `English`, each with the same parameters. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? WithParameters<English[Key]>
    : Translation<English[Key]>;
};
