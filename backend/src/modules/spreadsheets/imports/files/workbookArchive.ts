import { SaxesParser } from 'saxes';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

import { createUnreadableFileError } from './sheet.ts';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;

export interface WorkbookArchive {
  zipFile: ZipFile;
  entriesByPath: Map<string, Entry>;
}

interface XmlHandlers {
  /** `name` has no namespace prefix. */
  onOpenTag: (name: string, attributes: Partial<Record<string, string>>) => void;
  onText?: () => void;
}

/** Checks the declared sizes before inflating. yauzl aborts an entry that exceeds its own. */
export async function openWorkbookArchive(bytes: Buffer): Promise<WorkbookArchive> {
  const zipFile = await fromBufferPromise(bytes);
  const entriesByPath = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entriesByPath.set(entry.fileName, entry);
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw createUnreadableFileError('WORKBOOK_TOO_LARGE');
  }
  return { zipFile, entriesByPath };
}

export async function scanXmlEntry(
  { zipFile, entriesByPath }: WorkbookArchive,
  path: string,
  { onOpenTag, onText }: XmlHandlers,
): Promise<void> {
  const entry = entriesByPath.get(path);
  if (!entry) throw createUnreadableFileError('WORKBOOK_CORRUPT');
  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('opentag', ({ name, attributes }) =>
    onOpenTag(name.slice(name.indexOf(':') + 1), attributes),
  );
  if (onText) parser.on('text', onText);
  const stream = await zipFile.openReadStreamPromise(entry);
  for await (const chunk of stream.setEncoding('utf8')) parser.write(chunk);
  parser.close();
}

/** Returns the archive path of each worksheet, by sheet name. */
export async function findWorksheetPaths(archive: WorkbookArchive): Promise<Map<string, string>> {
  const pathsByRelationshipId = new Map<string | undefined, string>();
  await scanXmlEntry(archive, 'xl/_rels/workbook.xml.rels', {
    onOpenTag: (_name, { Id, Target }) => {
      if (Target)
        pathsByRelationshipId.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
    },
  });
  const pathsBySheetName = new Map<string, string>();
  await scanXmlEntry(archive, 'xl/workbook.xml', {
    onOpenTag: (tagName, { name = '', 'r:id': relationshipId }) => {
      if (tagName !== 'sheet') return;
      const path = pathsByRelationshipId.get(relationshipId);
      if (!path || pathsBySheetName.has(name)) throw createUnreadableFileError('WORKBOOK_CORRUPT');
      pathsBySheetName.set(name, path);
    },
  });
  const hasSharedPath = new Set(pathsBySheetName.values()).size < pathsBySheetName.size;
  if (hasSharedPath) throw createUnreadableFileError('WORKBOOK_CORRUPT');
  return pathsBySheetName;
}
