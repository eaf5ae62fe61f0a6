import { catalogues } from './language';

/** Every language's, since a search may be typed in another than the app's. */
export const SEARCH_WORDS = Object.values(catalogues).map(({ journey }) => journey.searchWords);
