/** The list is published beside the page. A download over plain HTTP would be refused. */
export const ownAddress = (): string | undefined =>
  isSecureContext ? new URL('zones.json', document.baseURI).href : undefined;
