export function buildCallUrl(phone: string): string {
  return `tel:+91${phone}`;
}
