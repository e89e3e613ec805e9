import type { SentenceCatalog, SentenceTemplates } from '../sentences';
import { DEFAULT_FORMAT, FORMATTERS, PLACEHOLDER_PATTERN } from '../sentences/placeholders';

function listPlaceholders(variants: readonly string[]): { name: string; format: string }[] {
  const matches = [...variants.join(' ').matchAll(PLACEHOLDER_PATTERN)];
  return matches.map(([, name = '', format = DEFAULT_FORMAT]) => ({ name, format }));
}

/** The parameter names that `variants` use and `otherVariants` do not. */
function listExtraParameters(variants: readonly string[], otherVariants: readonly string[]): string[] {
  const otherNames = listPlaceholders(otherVariants).map(({ name }) => name);
  const names = new Set(listPlaceholders(variants).map(({ name }) => name));
  return [...names].filter((name) => !otherNames.includes(name));
}

function isMalformed(variant: string): boolean {
  return variant.trim() === '' || /[{}]/.test(variant.replace(PLACEHOLDER_PATTERN, ''));
}

function findInvalidEntries(templates: Partial<SentenceTemplates>, reference: SentenceTemplates): string[] {
  return Object.entries(templates).flatMap(([key, variants = []]) => {
    const referenceVariants = reference[key];
    if (!referenceVariants) return [`${key}: unknown key`];
    if (variants.length === 0) return [`${key}: no variants`];
    return [
      ...variants.filter(isMalformed).map((variant) => `malformed variant "${variant}"`),
      ...listPlaceholders(variants)
        .filter(({ format }) => !FORMATTERS[format])
        .map(({ format }) => `unknown format "${format}"`),
      ...listExtraParameters(variants, referenceVariants).map((name) => `unknown parameter "${name}"`),
    ].map((problem) => `${key}: ${problem}`);
  });
}

function findMissingEntries(templates: SentenceTemplates, reference: SentenceTemplates): string[] {
  return Object.entries(reference).flatMap(([key, referenceVariants]) => {
    const variants = templates[key];
    if (!variants) return [`${key}: missing key`];
    return listExtraParameters(referenceVariants, variants).map(
      (name) => `${key}: missing parameter "${name}"`,
    );
  });
}

/** Compares each language and dialect with Italian. A dialect may omit keys and parameters. */
export function findCatalogProblems({ languages, dialects = {} }: SentenceCatalog): string[] {
  const invalidEntries = Object.entries({ ...languages, ...dialects }).flatMap(([code, templates]) =>
    findInvalidEntries(templates, languages.it).map((problem) => `${code}.${problem}`),
  );
  const missingEntries = Object.entries(languages).flatMap(([language, templates]) =>
    findMissingEntries(templates, languages.it).map((problem) => `${language}.${problem}`),
  );
  return [...invalidEntries, ...missingEntries];
}
