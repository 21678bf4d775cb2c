import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export function encodeOsmPbf({ nodes, ways }) {
  const strings = [''];
  const getStringId = (text) => (strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1);
  const writeTags = (pbf, tags = {}) => {
    pbf.writePackedVarint(2, Object.keys(tags).map(getStringId));
    pbf.writePackedVarint(3, Object.values(tags).map(getStringId));
  };

  // Field numbers: https://wiki.openstreetmap.org/wiki/PBF_Format
  const encodedNodes = nodes.map(({ id, lat, lng, tags }) =>
    encodeMessage((pbf) => {
      pbf.writeSVarintField(1, id);
      writeTags(pbf, tags);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    }),
  );
  const encodedWays = ways.map(({ nodeIds, tags }, index) =>
    encodeMessage((pbf) => {
      pbf.writeVarintField(1, index + 1);
      writeTags(pbf, tags);
      pbf.writePackedSVarint(
        8,
        nodeIds.map((id, position) => id - (nodeIds[position - 1] ?? 0)),
      );
    }),
  );
  const dataBlock = encodeMessage((pbf) => {
    pbf.writeBytesField(
      1,
      encodeRepeatedField(
        1,
        strings.map((text) => Buffer.from(text)),
      ),
    );
    pbf.writeBytesField(2, encodeRepeatedField(1, encodedNodes));
    pbf.writeBytesField(2, encodeRepeatedField(3, encodedWays));
  });
  const headerBlock = encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([encodeBlob('OSMHeader', headerBlock), encodeBlob('OSMData', dataBlock)]);
}

function encodeMessage(writeFields) {
  const pbf = new PbfWriter();
  writeFields(pbf);
  return pbf.finish();
}

function encodeRepeatedField(fieldNumber, values) {
  return encodeMessage((pbf) => values.forEach((value) => pbf.writeBytesField(fieldNumber, value)));
}

function encodeBlob(type, block) {
  const blob = encodeMessage((pbf) => pbf.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
