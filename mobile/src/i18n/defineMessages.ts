/** Every English key, plus Czech's `_few` form (2 to 4) of each plural. */
type CzechMessages<English> = {
  [Key in keyof English]: English[Key] extends string ? string : CzechMessages<English[Key]>;
} & {
  [Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_few` : never]: string;
};

/** Fails the type check when a key is missing from either language. */
export function defineMessages<English>(messages: {
  en: English;
  cs: NoInfer<CzechMessages<English>>;
}): { en: English; cs: CzechMessages<English> } {
  return messages;
}
