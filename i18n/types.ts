type ArabicOnlyPluralKey = `${string}_${'zero' | 'two' | 'few' | 'many'}`;

/** The keys that the English version of an Arabic strings file must hold. */
export type EnglishStrings<Arabic> = {
  [Key in Exclude<keyof Arabic, ArabicOnlyPluralKey>]: Arabic[Key] extends string
    ? string
    : EnglishStrings<Arabic[Key]>;
};
