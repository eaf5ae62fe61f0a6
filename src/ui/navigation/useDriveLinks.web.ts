/** No web address starts tracking: any page could link to it. */
export const useDriveLinks = (): void => undefined;
