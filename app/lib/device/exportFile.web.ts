let exported = '';

export async function offerExport(json: string): Promise<void> {
  deleteExport();
  exported = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: exported, download: 'my-data.json' }).click();
}

export function deleteExport(): void {
  URL.revokeObjectURL(exported);
}
