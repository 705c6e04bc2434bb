export type AmountStyle = {
  /** Shows `.00`, as a checkout does. Other amounts show a fraction only when they have one. */
  showsCents?: boolean;
  showsPlusSign?: boolean;
};

/** Groups a decimal string without converting it to a float. */
export function formatAmount(amount: string, style: AmountStyle = {}): string {
  const [whole = '0', fraction = '00'] = amount.replace('-', '').split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const digits =
    style.showsCents || fraction !== '00' ? `${groupedWhole}.${fraction}` : groupedWhole;
  if (amount.startsWith('-')) return `−${digits}`;
  return style.showsPlusSign ? `+${digits}` : digits;
}

export function isZeroAmount(amount: string): boolean {
  return Number(amount) === 0;
}

export function negateAmount(amount: string): string {
  return isZeroAmount(amount) ? amount : `-${amount}`;
}
