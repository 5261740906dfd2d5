const EXTENSIONS_BY_FORMAT = {
  image: 'arw avif bmp cr2 cr3 dng gif heic heif ico jpe jpeg jpg nef png tif tiff webp',
  video: '3gp avi m4v mkv mov mp4 mpeg mpg webm wmv',
  audio: 'aac aif aiff amr flac m4a mp3 oga ogg opus wav',
  pdf: 'pdf',
  docx: 'docx',
  office: 'doc odp ods odt ppt pptx rtf xls xlsx',
  markdown: 'markdown md',
  csv: 'csv tsv',
  text: 'ics log srt text txt vcf vtt',
  code: 'bash c cc conf cpp cs css diff go h hpp htm html ini java js json jsx kt lua mjs php pl py r rb rs scss sh sql svg swift toml ts tsx xml yaml yml',
  zip: 'zip',
};

export type FileFormat = keyof typeof EXTENSIONS_BY_FORMAT | 'other';

const FORMATS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_FORMAT).flatMap(([format, extensions]) =>
    extensions.split(' ').map((extension) => [extension, format as FileFormat] as const),
  ),
);

/** Lowercase and without the dot; empty when `fileName` has none. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]{1,16})$/i.exec(fileName.trimEnd())?.[1]?.toLowerCase() ?? '';
}

/** A name without an extension, such as README, is tried as text. */
export function getFileFormat(fileName: string): FileFormat {
  const extension = getExtension(fileName);
  return extension === '' ? 'text' : (FORMATS_BY_EXTENSION.get(extension) ?? 'other');
}
