import { defineMessages } from '../language';

export const welcomeMessages = defineMessages({
  en: { next: 'Continue' },
  bg: { next: 'Напред' },
});
