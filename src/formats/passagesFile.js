const escape = (text) => text.replace(/[\\`*_[\]<>#]/g, '\\$&');

/** Kept passages as Markdown, with a heading for each item that they are from. */
export function writePassages(title, passages) {
  const parts = passages.flatMap((passage, index) => {
    const quotation = escape(passage.text).replace(/^/gm, '> ').replace(/ +$/gm, '');
    if (passages[index - 1]?.itemId === passage.itemId) return quotation;
    const { author, siteName, url } = passage;
    const source = [author && escape(author), escape(siteName), url && `<${url}>`]
      .filter(Boolean)
      .join(' · ');
    return [`## ${escape(passage.title)}`, source, quotation];
  });
  return `${[`# ${title}`, ...parts].join('\n\n')}\n`;
}
