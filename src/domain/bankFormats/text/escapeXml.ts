const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const INVALID_XML_CHARACTER = /[^\t\n\r -\ufffd]/g;

/** Makes `text` safe inside an element or a quoted attribute, in XML and in HTML. */
export function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTER, ' ')
    .replace(/[&<>"]/g, character => ENTITIES[character]);
}
