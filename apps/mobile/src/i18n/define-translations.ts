export interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/** Returns `translations` unchanged. The compiler rejects a key that only `en` or only `de` has. */
export function defineTranslations<Tree extends TranslationTree>(translations: {
  en: Tree;
  de: NoInfer<Tree>;
}): { en: Tree; de: Tree } {
  return translations;
}
