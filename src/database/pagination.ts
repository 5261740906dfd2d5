/** Selects up to `limit` rows whose id is greater than `afterId`, in the order of their ids. */
export interface PageRange {
  afterId: string;
  limit: number;
}

/** Selects each page only when the previous one has been handled. No page is empty. */
export async function* iteratePages<Row extends { id: string }>(
  pageSize: number,
  selectPage: (range: PageRange) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let afterId = '';
  while (true) {
    const rows = await selectPage({ afterId, limit: pageSize });
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    if (rows.length < pageSize) return;
    afterId = lastRow.id;
  }
}
