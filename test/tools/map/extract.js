/** Writes a tiny .osm.pbf, after https://wiki.openstreetmap.org/wiki/PBF_Format. */
import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

function message(write) {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

function fileBlock(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

/** Places are `{ at: [lat, lon], tags }`, and ways `{ line: [[lat, lon], …], tags }`. */
export function writeExtract({ places, ways }) {
  const points = [...new Set([...places.map(({ at }) => at), ...ways.flatMap(({ line }) => line)])];
  const idOf = (point) => points.indexOf(point) + 1;
  const [lats, lons] = [0, 1].map((axis) => points.map((point) => Math.round(point[axis] * 1e7)));
  const strings = [
    '',
    ...new Set([...places, ...ways].flatMap(({ tags }) => Object.entries(tags).flat())),
  ];
  const indexes = (texts) => texts.map((text) => strings.indexOf(text));

  const dataBlock = (writeGroup) =>
    fileBlock(
      'OSMData',
      message((pbf) => {
        pbf.writeBytesField(
          1,
          message((table) => strings.forEach((text) => table.writeStringField(1, text))),
        );
        pbf.writeBytesField(2, message(writeGroup));
      }),
    );
  const box = message((pbf) =>
    [Math.min(...lons), Math.max(...lons), Math.max(...lats), Math.min(...lats)].forEach(
      (edge, index) => pbf.writeSVarintField(index + 1, edge * 100),
    ),
  );
  const denseNodes = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(points.map(idOf)));
    pbf.writePackedSVarint(8, deltas(lats));
    pbf.writePackedSVarint(9, deltas(lons));
    const tagsOf = (index) => indexes(Object.entries(places[index]?.tags ?? {}).flat());
    pbf.writePackedVarint(
      10,
      points.flatMap((_, index) => [...tagsOf(index), 0]),
    );
  });
  const encodeWay = ({ line, tags }, index) =>
    message((pbf) => {
      pbf.writeVarintField(1, index + 1);
      pbf.writePackedVarint(2, indexes(Object.keys(tags)));
      pbf.writePackedVarint(3, indexes(Object.values(tags)));
      pbf.writePackedSVarint(8, deltas(line.map(idOf)));
    });

  return Buffer.concat([
    fileBlock(
      'OSMHeader',
      message((pbf) => pbf.writeBytesField(1, box)),
    ),
    dataBlock((group) => group.writeBytesField(2, denseNodes)),
    dataBlock((group) => ways.map(encodeWay).forEach((way) => group.writeBytesField(3, way))),
  ]);
}
