import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { collectBytes, createMemoryFile } from './byte-streams';
import { encodeDirectoryEnd, encodeDirectoryEntry, readDirectory } from './zip-directory';
import { listZipEntries, readZipEntry } from './zip-reader';
import { ZipWriter } from './zip-writer';

const TEXT = strToU8('0 HEAD\n'.repeat(50_000));
const PHOTO = Uint8Array.of(1, 2, 3, 4);

const listEntries = (bytes) => listZipEntries(createMemoryFile('archive.zip', bytes));

function setDeclaredSize(archive, size) {
  const directoryOffset = Buffer.from(archive).lastIndexOf('PK\x01\x02');
  new DataView(archive.buffer).setUint32(directoryOffset + 24, size, true);
  return archive;
}

it('writes an archive that another reader unpacks', async () => {
  const archive = await collectBytes(async (sink) => {
    const zip = new ZipWriter(sink);
    await zip.addDeflatedEntry('gedcom.ged', (entrySink) => entrySink.writeBytes(TEXT));
    await zip.addStoredEntry('media/Zoë.jpg', PHOTO);
    await zip.finish();
  });
  const files = unzipSync(archive);
  expect(Buffer.compare(files['gedcom.ged'], TEXT)).toBe(0);
  expect(files['media/Zoë.jpg']).toEqual(PHOTO);
});

it.each([0, 6])('reads an entry of compression level %i', async (level) => {
  const [entry] = await listEntries(zipSync({ 'a.ged': TEXT }, { level }));
  expect(Buffer.compare(await readZipEntry(entry), TEXT)).toBe(0);
});

it.each([
  ['Windows', 0, 'M\x81ller.jpg'],
  ['macOS', 3, 'M\xc3\xbcller.jpg'],
])('reads a name that %s wrote without the UTF-8 flag', async (_title, hostSystem, nameBytes) => {
  const asciiName = 'x'.repeat(nameBytes.length);
  const text = Buffer.from(zipSync({ [asciiName]: PHOTO }, { os: hostSystem })).toString('latin1');
  const [entry] = await listEntries(Buffer.from(text.replaceAll(asciiName, nameBytes), 'latin1'));
  expect(entry.path).toBe('Müller.jpg');
});

it.each(['../a.jpg', '/a.jpg', 'C:/a.jpg', 'media\\..\\a.jpg'])(
  'refuses to write the path %s',
  async (path) => {
    await expect(
      collectBytes((sink) => new ZipWriter(sink).addStoredEntry(path, PHOTO)),
    ).rejects.toThrow('Unsafe ZIP entry path');
  },
);

it('refuses a truncated archive', async () => {
  await expect(listEntries(zipSync({ a: PHOTO }).subarray(0, 40))).rejects.toThrow(
    'gedcom:zip.damaged',
  );
});

it('refuses an entry whose checksum does not match', async () => {
  const archive = zipSync({ a: PHOTO }, { level: 0 });
  archive[Buffer.from(archive).indexOf(PHOTO)] ^= 0xff;
  const [entry] = await listEntries(archive);
  await expect(readZipEntry(entry)).rejects.toThrow('gedcom:zip.damaged');
});

it('refuses an entry that unpacks to more than it declares', async () => {
  const [entry] = await listEntries(setDeclaredSize(zipSync({ a: TEXT }), 10));
  await expect(readZipEntry(entry)).rejects.toThrow('gedcom:zip.damaged');
});

it('refuses an archive that declares a huge expansion before unpacking it', async () => {
  await expect(listEntries(setDeclaredSize(zipSync({ a: TEXT }), 3_000_000_000))).rejects.toThrow(
    'gedcom:zip.unpacksTooLarge',
  );
});

it('reads back a directory that starts beyond 4 GB', async () => {
  const offset = 5_000_000_000;
  const entry = {
    name: 'a.jpg',
    flags: 8,
    method: 0,
    timestamp: 1,
    crc: 2,
    packedSize: 3,
    size: 3,
    offset: offset - 50,
  };
  const entryBytes = encodeDirectoryEntry(entry);
  const tail = Buffer.concat([
    Buffer.alloc(70_000),
    entryBytes,
    encodeDirectoryEnd(1, offset, entryBytes.length),
  ]);
  const tailOffset = offset - 70_000;
  const file = {
    size: tailOffset + tail.length,
    readBytes: async (start, length) => tail.subarray(start - tailOffset).subarray(0, length),
  };
  expect(await readDirectory(file)).toEqual([entry]);
});
