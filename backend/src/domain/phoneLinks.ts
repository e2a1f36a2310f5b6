export function buildCallUrl(phone: string): string {
  return `tel:+91${phone}`;
}

/** Returns the link that opens the chat with a ten-digit Indian `phone`, with `text` typed in. */
export function buildWhatsAppUrl(phone: string, text?: string): string {
  const chatUrl = `https://wa.me/91${phone}`;
  return text ? `${chatUrl}?text=${encodeURIComponent(text)}` : chatUrl;
}
