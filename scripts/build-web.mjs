import './install.mjs';

const { buildWeb } = await import('./web/build.mjs');
await buildWeb();
