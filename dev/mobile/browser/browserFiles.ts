import type { FilePicker } from '../../../apps/mobile/src/ports/system/filePicker';

/** Shows the browser's file chooser. Resolves to no files if it is cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles({});
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  };
}
