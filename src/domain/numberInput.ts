import type {Language} from './preferences';

const DECIMAL_SEPARATORS: Record<Language, string> = {
  en: '.',
  es: ',',
  de: ',',
};

const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/(\d)\s(?=\d{3}(\D|$))/g, '$1');
}

/** True for text such as `1,480`, whose separator can be decimal or grouping. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(normalizeNumberText(text));
}

/** Returns null if `text` is not a number. `language` decides ambiguous text only. */
export function parseNumber(text: string, language: Language): number | null {
  const digits = normalizeNumberText(text);
  const isGrouped =
    AMBIGUOUS_PATTERN.test(digits) &&
    !digits.includes(DECIMAL_SEPARATORS[language]);
  if (!isGrouped && UNGROUPED_PATTERN.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  if (COMMA_GROUPED_PATTERN.test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  if (POINT_GROUPED_PATTERN.test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}

/** Returns text that `parseNumber` reads back as `value`. */
export function formatNumberInput(
  value: number | null,
  language: Language,
): string {
  return value === null
    ? ''
    : value
        .toLocaleString('en', {useGrouping: false, maximumFractionDigits: 12})
        .replace('.', DECIMAL_SEPARATORS[language]);
}
