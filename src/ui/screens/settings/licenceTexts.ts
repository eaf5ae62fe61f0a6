/** The paragraphs of the LICENSE file, which is legal text and is not translated. */
export const MIT_LICENCE = [
  'MIT License',
  'Copyright (c) 2027 Average Speed Tracker maintainers',
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];

export const LIBRARIES_BY_LICENCE = {
  MIT: [
    'React',
    'React Native',
    'React Native for Web',
    'Expo',
    'React Navigation',
    'React Native Skia',
    'Gesture Handler',
    'Screens',
    'Safe Area Context',
    'Localize',
    'NetInfo',
    'MapLibre React Native',
    'XState',
    'Zod',
    'Zustand',
    'geolib',
    'date-fns',
    'Papa Parse',
    'uuid',
    'ngraph.path',
    'fastest-levenshtein',
  ],
  'BSD 2-Clause': ['MapLibre Native'],
  'BSD 3-Clause': ['MapLibre GL JS', 'PMTiles', 'Skia', 'ngraph.graph'],
  'Apache 2.0': ['React Native Notify Kit'],
  ISC: ['Flatbush'],
};
