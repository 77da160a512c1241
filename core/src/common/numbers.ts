const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number typed with a decimal point or a decimal comma. A comma followed by
 * exactly three digits is a thousands separator ("1,500"). Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  if (GROUPED_NUMBER_PATTERN.test(compactText)) return Number(compactText.replaceAll(',', ''));
  if (DECIMAL_NUMBER_PATTERN.test(compactText)) return Number(compactText.replace(',', '.'));
  return null;
}
