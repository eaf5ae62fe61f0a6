import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CodeGenerator, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Hermes leaves its debug tables in the bytecode unless it can write them to a source map. Android
 * asks for one by default, and this makes iOS do the same.
 */
const withSourceMap: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, '.xcode.env');
      const { contents } = CodeGenerator.mergeContents({
        src: await readFile(file, 'utf8'),
        newSrc: 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"',
        tag: 'source-map',
        comment: '#',
        anchor: /^export NODE_BINARY/,
        offset: 1,
      });
      await writeFile(file, contents);
      return mod;
    },
  ]);

export default withSourceMap;
