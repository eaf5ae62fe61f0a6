declare module 'translitbg' {
  const translitbg: { go: (cyrillic: string) => string };
  export default translitbg;
}
