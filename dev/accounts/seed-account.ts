import type { TestAccount } from './test-account';

/** Uploads the generated sample documents and photos, which `previewUrl` serves. */
export async function seedAccount(account: TestAccount, previewUrl: string): Promise<void> {
  const fetchSample = (path: string) => fetch(new URL(`/samples/${path}`, previewUrl));
  const filePaths: string[] = await (await fetchSample('cloud.json')).json();
  const folderIdsByName = new Map<string, string>();

  for (const filePath of filePaths) {
    const [fileName = '', folderName = ''] = filePath.split('/').reverse();
    if (folderName && !folderIdsByName.has(folderName)) {
      folderIdsByName.set(folderName, (await account.createFolder(folderName)).id);
    }
    const content = await (await fetchSample(`cloud/${filePath}`)).arrayBuffer();
    await account.uploadFile(fileName, new Uint8Array(content), folderIdsByName.get(folderName));
  }
}
